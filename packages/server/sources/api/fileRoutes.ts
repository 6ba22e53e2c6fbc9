import { unescape as percentDecode } from 'node:querystring';
import multipart from '@fastify/multipart';
import { fileSchema, idParamsSchema, LIMITS } from '@gateway/contract';
import type { FastifyRequest } from 'fastify';
import type { Api } from '@/api/api';
import { fileCreate } from '@/app/files/fileCreate';
import { fileDelete, fileGet } from '@/app/files/fileOwned';
import { withUploadRoom } from '@/app/files/uploadRoom';
import { TOO_LARGE } from '@/documents/extraction';
import type { NamedBytes } from '@/documents/readDocument';
import { badInput, GatewayError } from '@/gatewayError';
import type { Services } from '@/services';

const config = { access: 'signedIn' } as const;
const FORM_OVERHEAD_BYTES = 65_536;
const STALLED_MS = 60_000;
const NAME_CHARS = 255;

export async function fileRoutes(api: Api, services: Services): Promise<void> {
    await api.register(multipart, { limits: { fileSize: LIMITS.fileBytes, fields: 10, fieldSize: 1_024 } });

    api.post(
        '/files',
        {
            config,
            schema: {
                summary: 'Upload a file in the multipart field `file`; the reply comes once it has been read',
                consumes: ['multipart/form-data'],
                response: { 200: fileSchema },
            },
        },
        (request, reply) => {
            const declaredBytes = Number(request.headers['content-length'] ?? LIMITS.fileBytes);
            if (declaredBytes > LIMITS.fileBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
            const gone = new AbortController();
            reply.raw.once('close', () => gone.abort(badInput('The upload was cancelled')));
            return withUploadRoom(services, request.actor.id, declaredBytes, async () =>
                fileCreate(services, request.actor, await receive(request), gone.signal),
            );
        },
    );

    api.get(
        '/files/:id',
        { config, schema: { summary: 'One of your files', params: idParamsSchema, response: { 200: fileSchema } } },
        ({ actor, params }) => fileGet(services, actor, params.id),
    );

    api.delete(
        '/files/:id',
        { config, schema: { summary: 'Delete a file that no assistant uses', params: idParamsSchema } },
        async ({ actor, params }, reply) => {
            await fileDelete(services, actor, params.id);
            return reply.code(204).send();
        },
    );
}

async function receive(request: FastifyRequest): Promise<NamedBytes> {
    const { socket } = request.raw;
    socket.setTimeout(STALLED_MS);
    try {
        const part = await request.file();
        if (part?.fieldname !== 'file') throw new Error('No file');
        const bytes = await part.toBuffer();
        if (part.file.truncated) throw tooLarge();
        return { name: cleanName(part.filename), bytes };
    } catch (error) {
        if (error instanceof GatewayError || (error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE')
            throw tooLarge();
        throw badInput('Send one file as multipart/form-data, in the field "file"');
    } finally {
        socket.setTimeout(0);
    }
}

/** React Native percent-encodes the name, and "Jane%20Roe" would get past the scanner. */
function cleanName(sent = ''): string {
    const name = percentDecode(sent)
        .replace(/\p{Cc}/gu, ' ')
        .trim();
    return name.slice(-NAME_CHARS) || 'Untitled';
}

function tooLarge(): GatewayError {
    return new GatewayError(413, 'too_large', TOO_LARGE);
}
