/**
 * How each month's name begins, January first, in the account languages that spell it out (from
 * Unicode's CLDR). A table, unlike `Intl`, gives the same times, and so ids, on every device.
 */
const MONTH_OPENINGS = [
  `ene gen ian ion jaa jan oca sij sty urt xan yan ιαν сту січ янв јан қаң հնվ בינ جنو जन जनव
  जाने জানু ਜਨ જાન્ ஜன జన ಜನ ജനു දුරු มค ມກ ဇန် იან ጃን មករា`,
  `chw feb fev fév lut ots peb shk vee vel şub φεβ ақп лют фев փտվ בפב فرو फ़र फेब् ফেব ਫ਼ਰ ફેબ્
  பிப் ఫిబ్ ಫೆಬ್ ഫെബ് නවම් กพ ກພ ဖေ თებ ፌብ កុម្`,
  `mac mar mas maw mrt már mär ožu μαρ бер мар нау сак մրտ במר مار मार् মার্ ਮਾਰ માર્ மார் మార్
  ಮಾರ್ മാർ මැදි มีค ມນ မတ် მარ ማርች មីនា`,
  `abr api apr avr ebr eph kwi nis pri tra ápr απρ апр кві кра сәу ապր באפ اپر अप् एप् এপ্ ਅਪ੍
  એપ્ ஏப் ఏప్ ಏಪ್ ഏപ് බක් เมย ມສ ဧ აპრ ኤፕሪ មេសា`,
  `mag mai maj may maí mei mey máj svi μαΐ май мам мая мај тра մյս במא مئی मई मे মে ਮਈ મે மே మే
  ಮೇ മേയ് වෙස พค ພພ မေ მაი ሜይ ឧសភា`,
  `cze eka giu haz hun iun iyn juin jun juun jún jūn meh qer xuñ ιουν июн мау чер чэр јун հնս
  ביונ جون जुन जून জুন ਜੂਨ જૂન ஜூன் జూన్ ಜೂನ್ ജൂൺ පොසො มิย ມິຖ ဇွန် ივნ ጁን មិថុ`,
  `gor hul iul iyl juil jul juul júl jūl kor lip lug srp tem uzt xul ιουλ июл лип ліп шіл јул
  հլս ביול جول जुल जुला जुलै জুল ਜੁਲਾ જુલા ஜூலை జులై ಜುಲೈ ജൂലൈ ඇසළ กค ກລ ဇူ ივლ ጁላይ កក្`,
  `abu ag aga ago agu aoû aug avg avq aws ağu gus kol ogo sie ágú αυγ авг жні сер там օգս באוג
  اگس अग अगस् ऑग আগ ਅਗ ઑગસ્ ஆக ఆగ ಆಗ ഓഗ නිකි สค ສຫ ဩ აგვ ኦገስ សីហា`,
  `eyl ira med ruj sen sep set sht sze wrz σεπ вер сен сеп қыр սեպ בספ ستم सप् सित सेप् সেপ ਸਤੰ
  સપ્ செப் సెప్ ಸೆಪ್ സെപ് බින กย ກຍ စက် სექ ሴፕቴ កញ្`,
  `eki hyd oct okt ott out paź tet urr οκτ жов кас окт қаз հոկ באוק اکت अक् ऑक् অক্ ਅਕਤੂ ઑક્ அக்
  అక్ ಅಕ್ ഒക് වප් ตค ຕລ အော ოქტ ኦክቶ តុលា`,
  `aza kas lis nob nov noy nën nóv stu tac νοε лис ліс ное ноя қар նոյ בנו نوم नव नोभे नोव् নভে
  ਨਵੰ નવે நவ నవం ನವೆಂ നവം ඉල් พย ພຈ နို ნოე ኖቬም វិច្`,
  `abe ara dec dek des det dez dhj dic dis déc gru pro rha δεκ гру дек жел сне դեկ בדצ دسم डिसे
  डिसें दिस ডিসে ਦਸੰ ડિસે டிச డిసెం ಡಿಸೆಂ ഡിസം උඳු ธค ທວ ဒီ დეკ ዲሴም ធ្នូ`,
];

const PERSIAN_MONTHS = 'فروردین اردیبهشت خرداد تیر مرداد شهریور مهر آبان آذر دی بهمن اسفند';

/** Croatian gives two of Polish's names to other months. */
const CROATIAN_MONTHS = new Map([
  ['lip', 6],
  ['lis', 10],
]);

const MONTHS = new Map(
  [MONTH_OPENINGS, PERSIAN_MONTHS.split(' ')].flatMap(year =>
    year.flatMap((names, index) => names.split(/\s+/).map(name => [name, index + 1] as const))
  )
);

/** The month, from 1, that a lower-case word without dots names. */
export function monthNamed(word: string, isCroatian: boolean): number | undefined {
  let month = isCroatian ? CROATIAN_MONTHS.get(word) : undefined;
  for (let length = word.length; !month && length > 0; length--) {
    month = MONTHS.get(word.slice(0, length));
  }
  return month;
}
