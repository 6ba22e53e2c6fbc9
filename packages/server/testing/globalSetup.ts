import { buildServer } from '../../../scripts/lib/buildServer.mjs';

export default async function setup() {
    await buildServer();
}
