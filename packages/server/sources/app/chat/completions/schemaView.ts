import { jsonView, type TextView } from '@gateway/guard';
import { badInput } from '@/gatewayError';

/** JSON Schema's own words reveal nothing, and a schema with one masked is invalid. */
const KEYWORD =
    /^"(?:type|title|description|properties|additionalProperties|required|items|enum|const|default|format|pattern|examples|anyOf|oneOf|allOf|not|minimum|maximum|object|array|string|number|integer|boolean|null)"$/;

export function schemaView(schema: unknown): TextView {
    let view: TextView;
    try {
        view = jsonView(JSON.stringify(schema));
    } catch {
        throw badInput('A JSON schema is nested too deeply');
    }
    return {
        ...view,
        confine(marked) {
            const { text, marks } = view.confine(marked);
            return { text, marks: marks.filter(({ start, end }) => !KEYWORD.test(text.slice(start - 1, end + 1))) };
        },
    };
}
