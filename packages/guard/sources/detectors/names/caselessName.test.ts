import { describe } from 'vitest';
import { detect } from '../../detect';
import { silentTagger, testMarked } from '../markedCases';

const cases = (table) => testMarked((text) => detect(text, silentTagger), table);

describe('labels and columns', () =>
    cases(`
        联系人：«PERSON 赵敏» 地址：北京
        {"姓名":"«PERSON 林小雨»","部门":"销售"}
        氏名：«PERSON 山田 太郎»⏎部署：営業部
        이름,부서⏎«PERSON 최현우»,영업⏎«PERSON 정하늘»,개발
        اسم المريض: «PERSON فاطمة الزهراء علي»، العمر 40
        שם המטופל: «PERSON משה פרץ», גיל 70
        | नाम | विभाग |⏎|---|---|⏎| «PERSON अमित वर्मा» | बिक्री |
        ชื่อผู้ป่วย: «PERSON วิชัย แสงทอง» อายุ 60 ปี
        项目名称：智能仓储⏎会社名：サンプル⏎اسم الشركة: النور⏎שם הקובץ: דוח⏎कंपनी का नाम: टाटा`));

describe('forms of address and introductions', () =>
    cases(`
        请给«PERSON 张伟»先生和«PERSON 陈»医生写信，员工«PERSON 李明»因病请假
        我叫«PERSON 刘洋»，想请假
        «PERSON スミス»さんと«PERSON 高橋»部長に連絡して
        «PERSON 김철수» 과장님과 «PERSON 이영자» 씨
        أرسل التقرير إلى الدكتورة «PERSON ليلى حداد» اليوم
        שלח את הדוח למר «PERSON אברהם» היום
        श्रीमती «PERSON कविता सिंह» ने छुट्टी मांगी है
        นาย«PERSON สมศักดิ์ รักไทย» ขอลาป่วย`));

describe('ordinary phrases', () =>
    cases(`
        各位先生，这位女士想退货。患者高血压，请找高级经理
        患者様と看護師さんと皆様に、同様の仕様書を
        담당자님, 고객님, 고혈압 환자
        ماذا يفعل الدكتور في هذه الحالة؟
        นายจ้างต้องจ้างทนายความ`));
