// Words of Chinese, Japanese, Korean, Arabic, Hebrew, Hindi and Thai, where no capital marks a name.

const anyOf = (words: string): string => `(?:${words.trim().replace(/\s+/g, '|')})`;

/** The commonest Chinese family names, in simplified and then traditional characters. */
export const CHINESE_SURNAME = anyOf(`
    欧阳 司马 诸葛
    [王李张刘陈杨黄赵吴周徐孙马朱胡郭何林罗高郑梁谢宋唐许韩邓冯曹彭曾肖田董潘袁蔡蒋余杜叶程魏苏吕丁任卢姚沈钟姜崔谭陆范汪廖石金]
    [韦贾夏付方邹熊白孟秦邱侯江尹薛闫段雷龙黎史陶贺毛郝顾龚邵万覃武钱戴严莫孔常汤赖]
    [張劉陳楊黃趙吳孫馬羅鄭謝許韓鄧馮蕭蔣葉蘇呂盧鍾譚陸賴]`);

export const KOREAN_SURNAME =
    '[김이박최정강조윤장임한오서신권황안송류전홍고문양손배백허유남심노하곽성차주우구민진지엄채원천방공현함변염여추도소석설마길연표]';

/** Chinese, Korean and Japanese family names that begin hardly any ordinary word. */
export const UNMISTAKABLE_SURNAME = anyOf(`
    [王李张張刘劉陈陳杨楊赵趙吴吳郭郑鄭邓鄧冯馮김박] 欧阳 司马 诸葛
    佐藤 鈴木 高橋 田中 伊藤 渡辺 山本 中村 小林 加藤 吉田 山田 佐々木 山口 松本 井上 木村 斎藤 清水 山崎`);

/** Greetings, and the small words and labels that most often follow a name. */
export const NO_NAME = anyOf(`
    你好 您好 谢谢 謝謝 안녕하세요 감사합니다 이름
    في من إلى الى على عن مع أن ان هو هي هذا هذه التي الذي لا ما لم قد كان كانت اليوم غدا بخصوص بشأن حول لديه لديها العمر اسم الاسم شكرا مرحبا
    של את על עם אל לא כי אם הוא היא זה אמר אמרה היום מחר בנושא לגבי תודה
    को ने से का की के में पर और है हैं था थी जी हूँ हूं उम्र
    และ ที่ เรื่อง อายุ ด้วย ครับ ค่ะ`);
