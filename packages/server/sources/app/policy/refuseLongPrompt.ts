import { LIMITS } from '@gateway/contract';
import { GatewayError } from '@/gatewayError';

export function refuseLongPrompt(text: string): void {
    if (text.length <= LIMITS.promptChars) return;
    const [length, limit] = [text.length, LIMITS.promptChars].map((count) => count.toLocaleString('en'));
    throw new GatewayError(
        413,
        'too_large',
        `The text has ${length} characters, and the limit is ${limit}. Shorten it, or attach it as a file.`,
    );
}
