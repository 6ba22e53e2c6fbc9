import type { Detection } from '../../detection';
import { CHINESE_SURNAME, KOREAN_SURNAME, NO_NAME, UNMISTAKABLE_SURNAME } from '../../terms/caselessWords';
import { labels } from '../fields/field';
import { before, finding, type Rule, regex, spanOf, tailOf } from '../rule';

export const CASELESS_NAME_LABEL = labels`
    (?:患者|病人|客户|客戶|员工|員工)?(?:姓名|氏名), 患者名?, 病人, 名字, お?名前, 联系人, 聯絡人, 负责人, 收件人, 申请人, 担当者名?,
    (?:환자|고객|직원) (?:명|이름|성명), 성명, 성함, 이름, 담당자,
    الاسم(?: الكامل)?, اسم ال(?:مريض|موظف|عميل|عائل)ة?,
    שם(?: (?:מלא|פרטי|משפחה|ה(?:מטופל|עובד|לקוח)[תה]?))?,
    (?:(?:मरीज़?|रोगी|कर्मचारी|ग्राहक|पिता) का |पूरा )?नाम,
    ชื่อ(?: (?:นาม)?สกุล|ผู้ป่วย|พนักงาน|ลูกค้า)?, นามสกุล`;

const LETTER = String.raw`[\p{Lo}\p{M}ー々·・]`;
const WORD = `(?!${NO_NAME}(?!${LETTER}))(?:${LETTER}{20}|${LETTER}{1,19}(?!${LETTER}| ?:))`;
/** Arabic and Hebrew names run on after these. */
const LINKED = `(?:(?:عبد|أبو|ابو|بن|بنت|آل|בן) )?${WORD}(?: الله| الدين)?`;
const HAN = String.raw`[\p{sc=Han}々]`;
const JAPANESE_NAME = String.raw`(?:${HAN}{1,3} (?=${HAN}{1,3} ?[様殿]))?${HAN}{1,5}|[\p{sc=Katakana}ー・]{2,20}`;

const segmenter = new Intl.Segmenter('zh', { granularity: 'word' });

/** The dictionary word around `at`, cut from a few characters so that time stays linear. */
function wordAt(text: string, at: number): { isAtStart: boolean; length: number } {
    const left = before(text, at, 12);
    const word = segmenter.segment(left + text.slice(at, at + 16)).containing(left.length);
    return { isAtStart: word?.index === left.length, length: word?.segment.length ?? 0 };
}

const nameIn = (match: RegExpExecArray, reason: string): Detection[] => [
    finding('PERSON', tailOf(match, match.slice(1).find(Boolean) ?? match[0]), reason),
];

const labelled: Rule = {
    pattern: regex('gu')`
        (?<!\p{Lo}|का )${CASELESS_NAME_LABEL}["*]{0,2} ?:[ \t"*]{0,8}(${WORD}(?: ${WORD}){0,4})`,
    read: (match) => nameIn(match, 'Labelled as a name'),
};

const introduced: Rule = {
    pattern: regex('gu')`
        (?:我叫|名字[是叫])(${CHINESE_SURNAME}${HAN}{1,2})|名前は(${JAPANESE_NAME})(?=です|と)
        |이름은 (${KOREAN_SURNAME}\p{sc=Hangul}{1,2})(?=입니다|이에요|예요|이고)
        |(?<!\p{Lo})(?:اسمي|שמי|मेरा नाम) (${LINKED}(?: ${LINKED})?)`,
    read: (match) => nameIn(match, 'Introduced as a name'),
};

const titled: Rule = {
    pattern: regex('gu')`
        (?<!${LETTER})(?:و?(?:ال|لل)(?:سيد|دكتور|أستاذ|مهندس|آنس)ة?|[ול]?(?:מר|גברת|גב'|ד["״]ר|עו["״]ד)|श्री(?:मती)?|सुश्री|डॉ\.?)[ ]
        (${LINKED}(?: ${LINKED})?)`,
    read: (match) => nameIn(match, 'Follows a form of address'),
};

/** Thai joins the title to the name, and many ordinary words begin or end like a title. */
const titledInThai: Rule = {
    pattern: regex('gu')`((?<=(?:เรียน|ถึง) ?)คุณ|นางสาว|นาง|นาย|น\.ส\.|นพ\.|พญ\.) ?(${WORD}(?: ${WORD})?)`,
    read(match, text) {
        const { isAtStart, length } = wordAt(text, match.index);
        const isTitle = isAtStart && length <= (match[1] as string).length;
        return isTitle ? [finding('PERSON', tailOf(match, match[2] as string), 'Follows a form of address')] : [];
    },
};

const OPENS_WITH_SURNAME = new RegExp(`^${UNMISTAKABLE_SURNAME}`);
const CHINESE_TITLE = '先生|女士|小姐|太太|医生|醫生|大夫|老师|老師|教授|律师|律師|经理|經理|主任|护士|護士';

/** A family name that starts a word, before a title or after a role: "张伟先生", "患者李明", but not "患者高血压". */
const chinese: Rule = {
    pattern: regex('gu')`
        (?!余[额額])${CHINESE_SURNAME}(?:(?:(?![的和与是])${HAN}){0,2}?(?=${CHINESE_TITLE})
        |(?<=(?:患者|病人|员工|員工|客户|客戶|同事|经理|經理).)${HAN}((?![的和与是在因于已今昨于要说有男女])${HAN})?)`,
    read(match, text) {
        const { isAtStart, length } = wordAt(text, match.index);
        const isCommonWord = length > 1 && !OPENS_WITH_SURNAME.test(match[0]);
        return isAtStart && !isCommonWord ? [finding('PERSON', spanOf(match), 'Stands beside a title or role')] : [];
    },
};

/** Roles take the same forms of address as names: "患者様", "看護師さん", "담당자님". */
const ROLE =
    /(?:[者師員客長皆仕同模異]|担当|家族|先生|息子)$|^(?:ユーザー?|メーカー|スタッフ|ゲスト|オーナー|パートナー|摂|華|奥|神|娘|多|一|貴|両|何|彼|営業|総務|人事|経理)$/;

const honoured: Rule = {
    pattern: regex('gu')`
        (?:${JAPANESE_NAME})(?= ?(?:さん|さま|ちゃん|くん|様(?![式子々])|殿|氏(?!名)|(?:先生|[部課社係]長)(?=\p{sc=Hiragana})))
        |(?<!\p{L})\p{sc=Hangul}{3}(?= ?씨)
        |(?<!\p{L})${KOREAN_SURNAME}\p{sc=Hangul}{2}(?<![자사들압증병암])(?= ?(?:님|환자|선생|교수|대리(?!점)|[과부차팀사]장))
        |${HAN}{2,3}(?<![位个個的们們我你他她老小名和与]|${CHINESE_SURNAME}.{0,2})(?=先生|女士|小姐)`,
    read: (match) => (ROLE.test(match[0]) ? [] : nameIn(match, 'Stands before a form of address')),
};

const HAS_CASELESS_SCRIPT = /[\u05d0-\u0e7f\u3040-\ud7a3]/;

/** The model can't read prose in these scripts, so there a name is known by the words beside it. */
export const CASELESS_NAME_RULES: readonly Rule[] = [labelled, introduced, titled, titledInThai, chinese, honoured].map(
    (rule) => ({ hint: HAS_CASELESS_SCRIPT, ...rule }),
);
