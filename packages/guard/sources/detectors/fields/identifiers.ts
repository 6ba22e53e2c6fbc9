import { digitsOf } from '../rule';
import { type Field, IDENTIFIER, isIdentifier, labels, NUMBER } from './field';

const hasDigits = (least: number) => (value: string) => isIdentifier(value) && digitsOf(value).length >= least;

export const governmentId: Field = {
    type: 'GOV_ID',
    noun: 'a government id',
    label: labels`
        ssns?, ss #, social security, soc\.? sec, my social, itin, (?<!(?:ist|und|für|sie|wir|als|nur).)ein, tin, tax (?:payer )?(?:identification|file|${NUMBER}),
        national insurance, nino, ni ${NUMBER}, utr, passport, driv(?:er'?s?'?|ing) licen[cs]e, licen[cs]e ${NUMBER}, dl,
        national (?:identity|identification|id), (?:identity|id) card, state id, government id, green card, alien ${NUMBER},
        (?<!\w\s)a(?:-number|\s?#(?!\s?\w{6}\b)), uscis, visa ${NUMBER}, residence permit, social insurance, sin ${NUMBER}, (?:my|his|her) sin, tfn, aadhaa?r, pps, ppsn, nric, hkid, emirates id,
        steuer (?:id|identifikations)?(?:nummer|nr|id), idnr, (?:personal)?ausweis(?:nummer)?, (?:reise)?pass(?:nummer| nr),
        reisepass, führerschein(?:nummer)?, (?:sozial|renten)versicherungs(?:nummer| nr), sv (?:nummer|nr), ahv,
        sécurité sociale, sécu, nir, insee, numéro fiscal, passeport, carte (?:nationale )?d'identité, permis de conduire,
        dni, nss(?!-\d+\.), nie ${NUMBER}, nif, pasaporte, seguridad social, codice fiscale, passaporto, carta d'identità,
        bsn, burgerservicenummer, paspoort(?:nummer)?, rijksregisternummer, pesel, personnummer, cpr, cpf, curp`,
    value: IDENTIFIER,
    accepts: (value) => hasDigits(5)(value) && value.length >= 6,
};

export const bankAccount: Field = {
    type: 'BANK_ACCOUNT',
    noun: 'a bank account',
    label: labels`
        (?:bank|checking|chequing|savings|current|deposit) (?:account|acct), account ${NUMBER}, acct, acc ${NUMBER}, a/c,
        routing, aba, rtn, sort code, sort(?=:?\s\d\d-\d\d-\d\d), bsb, transit ${NUMBER}, clabe, konto(?:nummer| nr)?, bankleitzahl, blz, rib,
        numéro de compte, compte bancaire, número de cuenta, cuenta bancaria, conto corrente, rekening(?:nummer)?`,
    value: IDENTIFIER,
    accepts: hasDigits(6),
};

/** The word alone also names cloud and customer accounts, so it takes only what looks like a bank's number. */
export const plainAccount: Field = {
    ...bankAccount,
    label: labels`(?<!(?:aws|cloud|service|user|customer|ad).)account, checking, savings`,
    value: /\d(?:[ -]?\d){6,16}(?![\w.-]?\w)/y,
};

export const recordNumber: Field = {
    type: 'RECORD_ID',
    noun: 'a health record number',
    label: labels`
        mrn, mr #, medical record, med rec, health record, (?:patient|pt|chart|hosp(?:ital|\.)?|encounter|admission|accession|specimen) ${NUMBER},
        patient (?:identifier|record|ref), record (?:number|no\b|#), nhs, chi ${NUMBER}, nhi, uhid,
        (?:urn(?!:\S)|csn|unit ${NUMBER})(?=\W{1,3}[a-z]?\d{6}), (?:rx|prescription) ${NUMBER},
        patienten (?:nummer|nr|id), fall (?:nummer|nr), dossier (?:médical|patient), ipp, historia clínica, nhc, cartella clinica`,
    value: IDENTIFIER,
    accepts: isIdentifier,
};

export const insuranceNumber: Field = {
    type: 'INSURANCE_ID',
    noun: 'an insurance number',
    label: labels`
        (?<!(?:national|social).)insurance, (?:member|subscriber|policy|beneficiary|insured|claim|insurer) ${NUMBER},
        group (?:number|no\b|#), health (?:plan|card), medicare, medicaid, aetna, cigna, humana, anthem, bcbs, bupa, tricare, blue (?:cross|shield),
        united health(?:care)?, mbi, hicn, ehic, ohip,
        (?:kranken)?versicherten (?:nummer|nr), (?:kranken)?versicherungs (?:nummer|nr), kvnr, mutuelle, carte vitale,
        tarjeta sanitaria, póliza, tessera sanitaria`,
    value: IDENTIFIER,
    accepts: (value) => isIdentifier(value) && value.length >= 5,
};

export const postcode: Field = {
    type: 'ADDRESS',
    noun: 'a postcode',
    label: labels`zip code, zip, post(?:al)? code, plz, postleitzahl, code postal, código postal`,
    value: /(?:\d{4} ?[A-Z]{2}|\d{2,5}-\d{3,4}|\d{3} \d\d|\d{3,6}|[A-Za-z]{1,2}\d[A-Za-z\d]? ?\d[A-Za-z][A-Za-z\d])\b(?! (?:files|[KMG]B))/y,
};
