import { posix } from 'node:path';
import type { ConnectionCreate } from '@gateway/contract';
import { AwsV4Signer } from 'aws4fetch';
import { type Connector, DocumentError, type SourceDocument } from '@/connectors/connector';
import { groupsByFolder, isNested, prefixOf } from '@/connectors/groupMaps';
import { isDocument } from '@/connectors/isDocument';
import { type Reply, type Service, SourceHttp } from '@/connectors/sourceHttp';
import { walkXml } from '@/documents/walkXml';

type S3Settings = Extract<ConnectionCreate, { type: 'cloud_storage' }>['settings'];
type Fields = Record<string, string | undefined>;

const S3: Service = {
    name: 'The storage service',
    errorCode: (body) => body.match(/<Code>(.*?)<\/Code>/)?.[1],
    passingCodes: ['SlowDown', 'RequestTimeout'],
};

/** An S3-compatible bucket. It tells neither deletions nor readers, so it is listed whole and mapped by prefix. */
export function s3Connector(settings: S3Settings, signal: AbortSignal): Connector {
    const { region, accessKeyId, secretAccessKey, prefixes } = settings;
    const http = new SourceHttp(S3, signal);
    const base = bucketUrl(settings);
    const groupsOf = groupsByFolder(prefixes);

    function get(url: string): Promise<Reply> {
        return http.send(url, async () => {
            const { headers } = await new AwsV4Signer({
                url,
                accessKeyId,
                secretAccessKey,
                region,
                service: 's3',
            }).sign();
            return { headers: [...headers] };
        });
    }

    async function* list(prefix: string): AsyncGenerator<SourceDocument> {
        let next = '';
        do {
            const reply = await get(
                `${base}/?list-type=2&encoding-type=url&prefix=${encodeURIComponent(prefix)}${next}`,
            );
            if (reply.status !== 200) throw http.failure(reply);
            const { page, objects } = parseListing(reply.body.toString());
            const token = page.NextContinuationToken;
            // Anything that a listing leaves out is taken as deleted, so it must be whole.
            if (page.IsTruncated !== 'false' && !token) throw http.garbled();
            for (const { Key = '', ETag, Size, LastModified = '' } of objects) {
                const key = page.EncodingType === 'url' ? decodeURIComponent(Key.replaceAll('+', ' ')) : Key;
                const title = posix.basename(key);
                if (key.endsWith('/') || !isDocument(title)) continue;
                const version = `${ETag} ${LastModified}`;
                yield {
                    key,
                    title,
                    version,
                    modifiedAt: new Date(LastModified),
                    sizeBytes: Number(Size),
                    groupIds: groupsOf(key),
                };
            }
            next = page.IsTruncated === 'false' ? '' : `&continuation-token=${encodeURIComponent(token as string)}`;
        } while (next);
    }

    return {
        async changes() {
            const documents: SourceDocument[] = [];
            const outermost = Object.keys(prefixes).filter((spelling) => !isNested(spelling, prefixes));
            for (const prefix of new Set(outermost.map(prefixOf))) {
                for await (const document of list(prefix)) documents.push(document);
            }
            return { documents };
        },

        async read({ key }) {
            const segments = key.split('/');
            // An address would collapse these, and fetch another object under this one's rights.
            if (segments.some((segment) => ['', '.', '..'].includes(segment))) {
                throw new DocumentError('Its key has an empty, "." or ".." part');
            }
            return http.content(get(`${base}/${segments.map(encodeURIComponent).join('/')}`));
        },
    };
}

/** Amazon's certificate doesn't cover a bucket with dots as a host name. */
function bucketUrl({ endpoint, region, bucket }: S3Settings): string {
    if (endpoint) return `${endpoint.replace(/\/+$/, '')}/${encodeURIComponent(bucket)}`;
    const host = `s3.${encodeURIComponent(region)}.amazonaws.com`;
    return /^[a-z\d-]+$/.test(bucket) ? `https://${bucket}.${host}` : `https://${host}/${encodeURIComponent(bucket)}`;
}

/** Bad XML gives a page without `IsTruncated`. */
function parseListing(xml: string): { page: Fields; objects: Fields[] } {
    const page: Fields = {};
    const objects: Fields[] = [];
    let target = page;
    try {
        walkXml(xml, {
            open(name) {
                if (name !== 'Contents') return;
                target = {};
                objects.push(target);
            },
            close(name, text) {
                if (name === 'Contents') target = page;
                else target[name] = text;
            },
        });
    } catch {
        return { page: {}, objects: [] };
    }
    return { page, objects };
}
