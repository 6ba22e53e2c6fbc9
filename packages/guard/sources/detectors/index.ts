import { address } from './address';
import { card } from './card';
import { cardCode } from './cardDetails';
import { confidential } from './confidential';
import { authorizationHeader, commandPassword, urlPassword } from './credentials/connection';
import { namedKey } from './credentials/namedKey';
import { accessCode, loginPair, passphrase, password, passwordBeforeItsName } from './credentials/password';
import { privateKey } from './credentials/privateKey';
import { randomToken, tokenFormat } from './credentials/tokenFormat';
import { email, spelledEmail } from './email';
import { birthDate, dateBeforeItsLabel } from './fields/birthDate';
import { COLUMN_FIELDS } from './fields/columnFields';
import { columns } from './fields/columns';
import { hl7Segment } from './fields/hl7';
import { bankAccount, governmentId, insuranceNumber, plainAccount, postcode, recordNumber } from './fields/identifiers';
import { labelled } from './fields/labelled';
import { conditionByStem, drugByStem, statedForeignTerm } from './health/foreignTerms';
import { clinicalShorthand, dosedDrug, injury, statedTerm } from './health/healthTerms';
import { iban } from './iban';
import { ipv4, ipv6 } from './ipAddress';
import { CASELESS_NAME_RULES } from './names/caselessName';
import { everydayName, initials, introducedName, labelledName, titledName } from './names/statedName';
import { nationalId, nhsNumber } from './nationalId';
import { phone } from './phone';
import type { Rule } from './rule';

const FIELDS = [birthDate, governmentId, bankAccount, plainAccount, recordNumber, insuranceNumber, postcode];

/** These also read the text with its escapes left as they are, since a password may hold `%40` or `\n`. */
export const LITERAL_RULES: readonly Rule[] = [urlPassword, commandPassword, password, namedKey];

export const RULES: readonly Rule[] = [
    ...[email, spelledEmail, phone, address, ipv4, ipv6],
    ...[titledName, labelledName, introducedName, initials, everydayName, ...CASELESS_NAME_RULES],
    ...[card, cardCode, iban, nationalId, nhsNumber],
    ...[...FIELDS.map(labelled), dateBeforeItsLabel, columns([...FIELDS, ...COLUMN_FIELDS]), hl7Segment],
    ...[
        privateKey,
        tokenFormat,
        authorizationHeader,
        ...LITERAL_RULES,
        passphrase,
        passwordBeforeItsName,
        loginPair,
        accessCode,
        randomToken,
    ],
    ...[statedTerm, clinicalShorthand, injury, dosedDrug, statedForeignTerm, conditionByStem, drugByStem],
    confidential,
];
