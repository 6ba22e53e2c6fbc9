import { countrySpecs, isValidIBAN } from 'ibantools';
import { before, finding, matchAt, type Rule } from './rule';

const BODY = /[A-Z]{2} ?\d\d(?:(?: {1,2}|[-.\t]| ?\r?\n)?[A-Z\d]){11,30}/iy;

export const iban: Rule = {
    pattern: /(?:(?<![A-Z\d])|(?<=IBAN))[A-Z]{2}(?= ?\d\d(?:[ .-]{0,2}[A-Z\d]){4})/gi,
    read({ 0: country, index: start }, text) {
        const length = countrySpecs[country.toUpperCase()]?.chars;
        const body = length && matchAt(BODY, text, start)?.[0];
        if (!body) return [];
        // The country fixes the length, which keeps the next word out.
        const characters = [...body.matchAll(/[A-Z\d]/gi)].slice(0, length);
        const end = start + (characters.at(-1)?.index ?? 0) + 1;
        if (isValidIBAN(characters.join('').toUpperCase())) {
            return [finding('IBAN', { start, end }, 'An IBAN with a valid checksum')];
        }
        const mistyped =
            /\biban\b[^\n\d]{0,16}$/i.test(before(text, start, 24)) && /^.*\d(?<=\d.{8,})/s.exec(body)?.[0];
        return mistyped ? [finding('IBAN', { start, end: start + mistyped.length }, 'Labelled as an IBAN')] : [];
    },
};
