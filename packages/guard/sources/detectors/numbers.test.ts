import { describe } from 'vitest';
import { detect } from '../detect';
import { silentTagger, testMarked } from './markedCases';

const cases = (table) => testMarked((text) => detect(text, silentTagger), table);

describe('card', () =>
    cases(`
        «CARD 4242 4242 4242 4242», «CARD 5555-5555-5555-4444» and «CARD 3782 822463 10005»
        «CARD 2223003122003222» «CARD 6200000000000005» «CARD 3566002020360505» «CARD 30569309025904»
        «CARD 4242.4242.4242.4242» and «CARD 4242 4242⏎4242 4242»
        row 17 «CARD 4242 4242 4242 4242» 2026 paid
        visa«CARD 4242424242424242»ok
        «CARD 4 2 4 2 4 2 4 2 4 2 4 2 4 2 4 2»
        «CARD ٤٢٤٢٤٢٤٢٤٢٤٢٤٢٤٢» and «CARD 4242\u200b4242\u00ad4242\u20604242» and «CARD 4242–4242–4242–4242»
        «CARD 4242424242424242»|«CARD_EXPIRY 04/28»|«CARD_CODE 311»
        «CARD 4242 4242 4242 4242» «CARD_CODE 312» «CARD_EXPIRY 04/2028» thanks
        «CARD 4242 4242 4242 4242», expires «CARD_EXPIRY April 2028», security code is «CARD_CODE 311».
        Exp: «CARD_EXPIRY 04-28», CVC2 «CARD_CODE 311», number «CARD 4242424242424242»
        {"number":"«CARD 4242424242424242»","exp_month":«CARD_EXPIRY 4»,"exp_year":«CARD_EXPIRY 2028»,"cvc":"«CARD_CODE 311»"}
        «CARD 4242 4242 4242 4242» was charged 311 dollars on 04/05/2026
        card,expiry,cvv⏎«CARD 4242424242424242»,«CARD_EXPIRY 04/28»,«CARD_CODE 311»
        4242 4242 4242 4241 and 0000 0000 0000 0000
        at 1700000000004, order 4242424242424242, 0.4242424242424242, 9a4242424242424242bc1
        42424242-4242-4242-8242-424242424242`));

describe('bank', () =>
    cases(`
        pay «IBAN GB82 WEST 1234 5698 7654 32» from «IBAN nl91abna0417164300» soon
        «IBAN BE68 5390 0754 7034» then «IBAN FR14-2004-1010-0505-0001-3M02-606».
        IBAN«IBAN DE89370400440532013000»BIC
        IBAN: «IBAN DE89 3704 0044 0532 0130 01» has a typo
        sort code «BANK_ACCOUNT 20-41-77», account «BANK_ACCOUNT 55779911».
        Routing number «BANK_ACCOUNT 021000021», acct #«BANK_ACCOUNT 000123456789»
        Kontonummer: «BANK_ACCOUNT 532013000»
        DE89370400440532013001, AWS account 123456789012, account for 2500000 users`));

describe('government id', () =>
    cases(`
        «GOV_ID 219-09-9999» and «GOV_ID 219 09 9998» and ssn «GOV_ID 219099997»
        The social security number for the tenant is «GOV_ID 219099999».
        {"employeeSsn": "«GOV_ID 219099999»", "tax_id": "«GOV_ID 12-3456789»"}
        «GOV_ID AB 12 34 56 C», «GOV_ID ab123456c» and NI number «GOV_ID QQ 12 34 56 C»
        passport no. «GOV_ID C01X00T47» expires soon; driver's license «GOV_ID D123-4567-8901»
        «GOV_ID 12345678Z», «GOV_ID X1234567L», «GOV_ID RSSMRA85T10A562S», «GOV_ID 2 69 05 49 588 157 80»
        Steuer-ID «GOV_ID 86095742719», BSN: «GOV_ID 111222333», PESEL «GOV_ID 44051401359»
        12345678A, part 219-09-9999, passport fees in 2026, Social Security 2025-2026
        Das ist ein 100000 Euro Projekt`));

describe('birth date', () =>
    cases(`
        d.o.b. «BIRTH_DATE 2/7/91», born on «BIRTH_DATE 3rd March 1979», DOB: «BIRTH_DATE 12-Mar-1964»
        Date of birth (DD/MM/YYYY): «BIRTH_DATE 02/07/1991»
        She was born in Leeds on «BIRTH_DATE March 3, 1979».
        {"birthDate":"«BIRTH_DATE 1991-07-02»"}
        geboren am «BIRTH_DATE 2. Juli 1991», née le «BIRTH_DATE 1er août 1980», nacido el «BIRTH_DATE 4 de mayo de 1975»
        «BIRTH_DATE 02/07/1991» (DOB)
        Due 02/07/2031; the idea was born in 1991`));

describe('health numbers', () =>
    cases(`
        MRN#«RECORD_ID A-7730215», patient ID: «RECORD_ID PT-20931», mrn«RECORD_ID 7730215»
        medical record number is «RECORD_ID 77-30-215» 3 days ago
        «RECORD_ID 401 023 2137» is on the letter
        Member ID «INSURANCE_ID XJH449201773», Medicare «INSURANCE_ID 1EG4-TE5-MK73», policy no. «INSURANCE_ID HP/99120/B»
        The NHS 2024 plan, insurance 2025, and insurance of 250000 dollars`));

describe('columns', () =>
    cases(`
        id,dob,ssn,joined⏎1,«BIRTH_DATE 1991-07-02»,«GOV_ID 219099999»,2020-01-05⏎2,,«GOV_ID 219099998»,2021-02-06
        | Ward | MRN | Phone |⏎|---|---|---|⏎| 4 | «RECORD_ID 7730215» | «PHONE 5550132» |
        note⇥Date of birth⏎"a, b"⇥«BIRTH_DATE 2 July 1991»
        def login(user, password, port):⏎    connect(host, timeout, port)
        user;password⏎root;«CREDENTIAL sunflower»⏎⏎That is all`));

describe('tables of people', () =>
    cases(`
        Name,Age⏎«PERSON Gift Long»,61
        | Employee | Manager | Rating |⏎|---|---|---|⏎| «PERSON Dawn Price» | «PERSON Ravi» | 4 |
        Name,Price⏎Camp Stove,40
        Feature,Employee,Manager⏎Payslips,View,Edit`));

describe('hospital and immigration records', () =>
    cases(`
        Hosp No: «RECORD_ID RX4471902», Unit No: «RECORD_ID H0448120», but unit no 1204
        A-number «GOV_ID A 212 448 907», PAN «GOV_ID ABCPE1234F», and her SIN is «GOV_ID 046 454 286»
        PID|1||«RECORD_ID 8821^^^MR»||«PERSON AMES^RUTH»||«BIRTH_DATE 19640312»|F|||«ADDRESS 18 ELM^^DAYTON»⏎NK1|1|«PERSON AMES^TOM»|SPO
        PID|USER|COMMAND`));
