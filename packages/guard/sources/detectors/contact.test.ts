import { describe } from 'vitest';
import { detect } from '../detect';
import { silentTagger, testMarked } from './markedCases';

const cases = (table) => testMarked((text) => detect(text, silentTagger), table);

describe('email', () =>
    cases(String.raw`
        Copy «EMAIL o'neil.t+tax@mail.example.co.uk», then close.
        <«EMAIL RUTH@POST.EXAMPLE»>; '«EMAIL r@post.example»'
        mailto:«EMAIL zoë@bücher.example»?subject=hi
        https://shop.example/?a=1&user=«EMAIL ruth%40post.example»&b=2
        {"to":"hello\n«EMAIL ruth\u0040post.example»"}
        **«EMAIL ruth@post.example»** or _«EMAIL tom_b@post.example»_
        連絡は«EMAIL ruth@post.example»まで
        «EMAIL ruth＠post．example»
        «EMAIL ruth [at] post [dot] example» or «EMAIL ruth dot ames at post dot com»
        Log in as «EMAIL Ruth.Ames@ACME» or «EMAIL ruth@[10.1.2.3]»
        npm i react@18.2.0 and @scope/pkg, logo@2x.png, git@github.com:org/repo, a@b
        C = A@B.T and x@self.weight`));

describe('phone', () =>
    cases(`
        «PHONE (415) 555-0132», «PHONE 415.555.0132» or «PHONE 1-800-555-0199 ext. 12»
        Room 4«PHONE (415)555-0132» 11/05/2026 14:30
        «PHONE 415-555-0132» «PHONE 415-555-0133» 2026-05-11
        «PHONE +44 (0)20 7946 0321» 9am to 5pm
        «PHONE +14155550132»/«PHONE +33 6 12 34 56 78»/«PHONE 0049 89 1234567»
        «PHONE +91 98765 43210» and «PHONE +81 3-1234-5678» and «PHONE (+34) 612 345 678»
        Try «PHONE 020 7946 0321», «PHONE 07911123456», «PHONE 06 12 34 56 78» or «PHONE 030/12345678».
        Try «PHONE 0161 496 0321» 2 times
        call «PHONE 555-0132» after 5
        my number is «PHONE 4155550132»
        {"phone_number":"«PHONE 4155550132»","homePhone":«PHONE 4155550133»}
        Tel.«PHONE 0221-123456» Fax«PHONE 0221-123457»
        Ruth-«PHONE 415-555-0132»
        «PHONE ４１５－５５５－０１３２» or «PHONE 415‑555‑0132» or «PHONE 415 – 555 – 0132»
        «PHONE 612 345 678» (mobile)
        Order 415-555-0132, PO 2031-118204, ISBN 0-306-40615-2, ISBN 978-0-306-40615-7
        call me on 2026-05-11 or 11.05.2026, between 0900-1700
        The API call took 1200000 ms and phone sales were 12 000 000
        x = 1700000000 +1234567890, at 51.5072178, -0.1275862, up +1,250,000
        rows 100 200 3000 4000 and 01 02 03 04 05 06
        def call(n): return n % 1000000007
        2026-05-11T09:15:00+01:00 took 0.123456789 s`));

describe('IP address', () =>
    cases(`
        from «IP_ADDRESS 203.0.113.9»:443 and «IP_ADDRESS 10.20.30.40»/24.
        [«IP_ADDRESS 2001:db8::8a2e:370:7334»]:80 or «IP_ADDRESS fe80::1»
        ip=«IP_ADDRESS 2001:0db8:0000:0000:0000:ff00:0042:8329» and ::ffff:«IP_ADDRESS 198.51.100.7»
        client:«IP_ADDRESS 2001:db8::7» IPv6:«IP_ADDRESS 2001:db8::8»
        127.0.0.1, 0.0.0.0, 255.255.255.0, 300.1.2.3, version 10.0.19.41, 1.3.6.1.4.1, see 4.2.1.3
        at 10:15:30, std::vector, add::face, a[100::2], 00:1a:2b:3c:4d:5e`));

describe('address', () =>
    cases(`
        Send it to «ADDRESS Flat 2, 18 Larch Lane, Leeds LS6 2QT» on Friday
        «ADDRESS 900 W 34th Street, Suite 12⏎Austin, TX 78705»⏎Thanks
        Wir sind in der «ADDRESS Lindenstraße 12a, 50674 Köln» zu finden
        au «ADDRESS 14 rue des Lilas, 69003 Lyon» demain
        en «ADDRESS Calle de Alcalá 45, 28014 Madrid» hoy
        «ADDRESS PO Box 4410» or postcode «ADDRESS m14 5rt» or zip: «ADDRESS 60614»
        In 2008 Wall Street fell, and 2 Google Drive folders went with it
        zip 500 files by Q3 2ND`));

describe('names that their place gives away', () =>
    cases(`
        Ask Mr «PERSON Page» and Frau «PERSON Klein»'s office
        {"lastName": "«PERSON Brown»", "first_name":"«PERSON hope»", "plan": "gold"}
        surname,team⏎«PERSON Green»,Sales⏎«PERSON de Wit»,Legal
        first_name: str⏎last_name = row["last_name"]
        Her maiden name is «PERSON Key», selon M. «PERSON Crow», and patient «PERSON J.B». saw «PERSON 山田»さん
        Thank you, Mr President`));

describe('places without a number, and networks', () =>
    cases(`
        She lives at «ADDRESS Rose Cottage, Mill Lane, Little Haddon, NN6 8AS» now
        Allow 10.0.0.0/8 but not «IP_ADDRESS 10.4.2.7»/24`));
