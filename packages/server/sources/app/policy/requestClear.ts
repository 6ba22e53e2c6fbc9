import { type Policy, placeholderNote, Restorable, type TypedAddress } from '@gateway/guard';
import type { ClearedRequest, ModelMessage, ModelRequest } from '@/app/policy/clearedRequest';
import { type MaskedValue, Outgoing } from '@/app/policy/outgoing';

/** The same shape with every free string replaced by `Outgoing`. */
type Screened<Shape> = string extends Shape
    ? Outgoing | Extract<Shape, undefined>
    : Shape extends object
      ? { [Field in keyof Shape]: Screened<Shape[Field]> }
      : Shape;

export type DraftRequest = Screened<ModelRequest>;
export type DraftMessage = Screened<ModelMessage>;

export interface Clearance {
    request: ClearedRequest;
    /** What the model got a placeholder for. Nothing else is restored. */
    values: Map<string, MaskedValue>;
    restorable: Restorable;
}

/** The one door: the only maker of a request that a provider accepts, from text that passed `policy` and no older one. */
export function requestClear(draft: DraftRequest, policy: Policy): Clearance {
    const values = new Map<string, MaskedValue>();
    const typed: TypedAddress[] = [];
    const literals = new Set<string>();
    let needsNote = false;

    function release(field: unknown): unknown {
        if (Array.isArray(field)) return field.map(release);
        if (field instanceof Outgoing) {
            for (const source of field.sources) {
                if (source.policy !== policy) throw new Error('A text was screened under another policy');
                for (const value of source.values) values.set(value.placeholder, value);
                for (const address of source.typed) typed.push(address);
                for (const literal of source.literals) literals.add(literal);
                needsNote ||= source.hidesAnything;
            }
            return field.text.toWellFormed();
        }
        if (typeof field !== 'object' || field === null) return field;
        return Object.fromEntries(Object.entries(field).map(([name, value]) => [name, release(value)]));
    }

    const request = release(draft) as ClearedRequest;
    const originals = new Map([...values].map(([placeholder, { original }]) => [placeholder, original]));
    if (needsNote) addToSystemMessage(request.messages, placeholderNote(originals));
    return { request, values, restorable: new Restorable(originals, typed, literals) };
}

/** Some chat templates take only one system message. */
function addToSystemMessage(messages: ModelMessage[], note: string): void {
    if (messages[0]?.role === 'system') messages[0].text += `\n\n${note}`;
    else messages.unshift({ role: 'system', text: note });
}
