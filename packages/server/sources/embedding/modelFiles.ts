import { hash } from 'node:crypto';

export const MODEL_NAME = 'Xenova/all-MiniLM-L6-v2';

/** Stored vectors are comparable only with those of the very same model, so its files are pinned. */
export const MODEL_FILES = {
    tokenizerConfig: {
        path: 'tokenizer_config.json',
        bytes: 366,
        sha256: '9261e7d79b44c8195c1cada2b453e55b00aeb81e907a6664974b4d7776172ab3',
    },
    tokenizer: {
        path: 'tokenizer.json',
        bytes: 711_661,
        sha256: 'da0e79933b9ed51798a3ae27893d3c5fa4a201126cef75586296df9b4d2c62a0',
    },
    weights: {
        path: 'onnx/model_quantized.onnx',
        bytes: 22_972_370,
        sha256: 'afdb6f1a0e45b715d0bb9b11772f032c399babd23bfc31fed1c170afc848bdb1',
    },
};
export type ModelFile = typeof MODEL_FILES.weights;

export function isIntact(file: ModelFile, content: Uint8Array): boolean {
    return hash('sha256', content) === file.sha256;
}
