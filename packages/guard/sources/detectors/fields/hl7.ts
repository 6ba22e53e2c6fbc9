import type { FindingType } from '@gateway/contract';
import { finding, type Rule } from '../rule';

/** The numbered fields of HL7 version 2 that identify a patient or their next of kin. */
const FIELDS: Record<string, Record<number, FindingType>> = {
    PID: {
        ...{ 2: 'RECORD_ID', 3: 'RECORD_ID', 4: 'RECORD_ID', 5: 'PERSON', 6: 'PERSON', 7: 'BIRTH_DATE', 9: 'PERSON' },
        ...{ 11: 'ADDRESS', 13: 'PHONE', 14: 'PHONE', 18: 'RECORD_ID', 19: 'GOV_ID', 20: 'GOV_ID' },
    },
    NK1: { 2: 'PERSON', 4: 'ADDRESS', 5: 'PHONE', 6: 'PHONE' },
};

/** In a hospital's HL7 message, a value's position is its label. */
export const hl7Segment: Rule = {
    pattern: /\b(PID|NK1)\|\d{0,4}\|(?=[^\r\n]{0,200}\^)[^\r\n]{0,2000}/g,
    read({ 0: segment, 1: kind, index }) {
        return [...segment.matchAll(/\|([^|]*)/g)].flatMap(({ 1: value = '', index: at }, place) => {
            const type = FIELDS[kind as string]?.[place + 1];
            if (!type || !/[\p{L}\d]/u.test(value)) return [];
            const start = index + at + 1;
            return [finding(type, { start, end: start + value.length }, 'An identifying field of an HL7 message')];
        });
    },
};
