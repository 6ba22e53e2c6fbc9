export interface SourceDocument {
    /** What the source calls it: an id, a path or a key. */
    key: string;
    title: string;
    /** The name that tells its format, where the title doesn't. */
    fileName?: string;
    /** Changes whenever its content does. */
    version: string;
    modifiedAt: Date;
    sizeBytes: number;
    /** Our groups that may read it. Empty means nobody. */
    groupIds: string[];
}

export interface Changes {
    documents: SourceDocument[];
    /** The keys that are gone. Without it `documents` is everything there is, and the rest is gone. */
    removedKeys?: string[];
    /** Passed to the next call, to get only what changed since this one. */
    cursor?: string;
}

/** A source of documents, for the length of one sync. */
export interface Connector {
    /** Everything or, after `cursor`, what changed. It throws rather than give a part. */
    changes(cursor?: string): Promise<Changes>;
    read(document: SourceDocument): Promise<Uint8Array>;
}

/** From a name in the source to our groups. */
export type GroupMap = Record<string, string[]>;

/** A failure in words for an admin. They never quote a credential, a path inside the source or a document. */
export class SourceError extends Error {
    constructor(
        message: string,
        /** The HTTP status, if the source answered. */
        readonly status?: number,
    ) {
        super(message);
    }
}

/** Only this document is affected, and the sync goes on. */
export class DocumentError extends SourceError {}
