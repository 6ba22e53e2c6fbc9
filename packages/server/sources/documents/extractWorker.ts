import { readDocument } from '@/documents/readDocument';
import { serveParent } from '@/documents/serveParent';

serveParent(readDocument);
