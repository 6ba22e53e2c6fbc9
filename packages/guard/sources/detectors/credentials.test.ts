import { describe } from 'vitest';
import { detect } from '../detect';
import { silentTagger, testMarked } from './markedCases';

const cases = (table) => testMarked((text) => detect(text, silentTagger), table);

// Put together here, so that no scanner of repositories takes this file for a leak.
const random = (length) => 'q7Zk2Vx9Lm4Tb8Rw'.repeat(8).slice(0, length);
const pem = (edge) => `-----${edge} RSA PRIVATE KEY-----`;

describe('known formats', () =>
    cases(`
        use «CREDENTIAL AKIA${random(16).toUpperCase()}» with «CREDENTIAL ${random(20)}/${random(19)}»
        «CREDENTIAL ghp_${random(36)}», «CREDENTIAL sk-proj-${random(48)}» and «CREDENTIAL sk_live_${random(24)}».
        («CREDENTIAL xoxb-1234-${random(24)}») «CREDENTIAL AIza${random(35)}»
        cookie «CREDENTIAL eyJ${random(20)}.eyJ${random(30)}.${random(43)}».
        Here: «CREDENTIAL ${pem('BEGIN')}⏎${random(64)}⏎${random(10)}==⏎${pem('END')}» Why?
        {"k":"«CREDENTIAL ${pem('BEGIN')}\\n${random(64)}\\n${pem('END')}»\\n"}
        «CREDENTIAL ${pem('BEGIN')}⏎${random(64)}»⏎⏎Is that enough of it?
        What does ${pem('BEGIN')} mean?
        task-scheduler-design-2031, sk-test-plan-for-the-spring-sale, sk-${'x'.repeat(32)}`));

describe('connections and commands', () =>
    cases(`
        mongodb+srv://svc:«CREDENTIAL p%40ss%2Fword»@db.example/app
        redis://:«CREDENTIAL open@sesame»@cache.example:6379
        Server=db;User Id=sa;Password=«CREDENTIAL Blue;sky7»;Encrypt=true
        https://api.example/v1?api_key=«CREDENTIAL ${random(24)}»&page=2
        Authorization: Bearer «CREDENTIAL ${random(30)}»
        mysql -u root -p«CREDENTIAL hunter2» shop; curl -u me:«CREDENTIAL hunter3» https://a.example
        CREATE USER app WITH PASSWORD '«CREDENTIAL plain words»';
        postgres://app:$DB_PASSWORD@db/app and http://localhost:3000/@me and the bearer certificate`));

describe('settings', () =>
    cases(String.raw`
        DB_PASSWORD=«CREDENTIAL sunshine»⏎DB_HOST=db
        export JWT_SECRET="«CREDENTIAL keep it quiet 7»"
        {"password": "«CREDENTIAL two words»", "clientSecret": "«CREDENTIAL abcdefgh»", "user": "app"}
        db:⏎  password: «CREDENTIAL sunshine»⏎  port: 5432
        <password>«CREDENTIAL s3cret!»</password>
        connect(user='app', passwd='«CREDENTIAL letmein»')
        PASSWORD=«CREDENTIAL ab\ncd9»
        x-api-key: «CREDENTIAL 0f3a9c1e77b24d58a6c0e1f2b3d4a5c6»
        token = "«CREDENTIAL 3f2b8c1e-1111-4e9b-8c55-0d1e2f3a4b5c»"
        - name: DB_PASSWORD⏎  value: «CREDENTIAL s3cretValue»
        Cookie: session=«CREDENTIAL ${random(24)}»; theme=dark
        password = getpass()⏎token = request.headers.get("token")⏎secret = process.env.JWT_SECRET;
        login(user, password=password); self.password = new_password
        password: string;⏎api_key: Optional[str] = None⏎max_token=4096
        PASSWORD=<your password> API_KEY=your-api-key-here password: ********
        <input type="password" name="password"> input("Password: ") + other("x")
        PWD=/home/app and token = "hello" and sort_key = "created_at"`));

describe('prose', () =>
    cases(`
        My password is «CREDENTIAL Wint3r!»; please change it
        The wifi password for the third floor is "«CREDENTIAL green teapot»".
        the password is «CREDENTIAL swordfish».
        user admin, password «CREDENTIAL Xk29!fjq» and pw: «CREDENTIAL Zeta_992»
        I changed the password to «CREDENTIAL Autumn2031». Is «CREDENTIAL Autumn2031» strong?
        Use «CREDENTIAL Xk29!fjq» as the password
        Das Passwort lautet «CREDENTIAL Geheim#44», mein PIN ist «CREDENTIAL 4821»
        the passphrase is «CREDENTIAL amber otter violin gravel», keep it safe
        our API key is «CREDENTIAL ${random(32)}».
        log in with admin / «CREDENTIAL Xk29!fjq», the password is «CREDENTIAL amber otter violin gravel»
        The password is wrong. My password is expired, and the password is too short.
        The password is 12 characters long, and a password is case-sensitive.
        Write a password policy. Password: required. The secret is patience.
        The key commit is 9fceb02d0ae598e95dc970b74767f19372d61af9`));

describe('scripts and access codes', () =>
    cases(`
        requests.get(url, auth=("admin", "«CREDENTIAL Tr1cky-one»")) but not auth=(user, password)
        echo 'deploy:«CREDENTIAL Tr1cky-one»' | chpasswd
        ConvertTo-SecureString "«CREDENTIAL Tr1cky-one»" -AsPlainText -Force
        jdbc:oracle:thin:app/«CREDENTIAL Tr1cky-one@db01:1521/ORCL»
        net use Z: share /user:svc «CREDENTIAL Tr1cky-one»
        snmp-server community «CREDENTIAL Tr1cky-one» RO
        What does ConvertTo-SecureString do, and are snmp-server community strings safe?
        The door code is «CREDENTIAL 7731», and my backup codes: «CREDENTIAL 8841-2290, 7712-0934»
        Gate code 403 means forbidden`));
