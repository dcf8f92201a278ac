// How logs spell their headings, in English, German, French, Spanish, Portuguese, Italian, Dutch,
// the Nordic languages, Polish, Turkish, Russian and Chinese. Patterns match `plainWords`.
import { WELD_FIELDS, type WeldFieldKey } from '@/domain/records/weld-fields';
import type { LogField } from '@/domain/weld-log/weld-log';
import { WELD_FACT_KEYS } from '@/domain/welds/weld-facts';

/** Lower case, no accents or punctuation, and `no` for every way of writing "number". */
export function plainWords(heading: string): string {
  return heading
    .replace(/#|№|\bn\s?\.?[°º]/gi, ' no ')
    .replace(/[Øø⌀](?!\p{L})/gu, ' dia ')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/ı/g, 'i')
    .replace(/ł/g, 'l')
    .replace(/\(s\)|'s\b/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/(\p{L})(\d)/gu, '$1 $2')
    .replace(/(\p{L}{3})(nummer|number|nr)\b/gu, '$1 no')
    .replace(/\b(weld|joint|welder|heat|dwg|iso|wps|spool|line|report)(no|id|num)\b/g, '$1 $2')
    .replace(/\b(numbers?|nos|nr|nro|num|numero|nummer|numer|nbr|n)\b|номер/g, 'no')
    .replace(/\b(of|the|de|del|da|do|du|des|di|della|der|la|d)\b/g, '')
    .replace(/\bi$|\bi (?= )/, 'id')
    .replace(/ +/g, ' ')
    .trim()
    .replace(/ (mm|in|inch|inches|dd mm yy(yy)?|mm dd yy(yy)?|yyyy mm dd)$/, '');
}

const ID = 'no|id|ident|identification|identifier|ref|reference|code|mark|tag';
const WELD =
  'weld|welds|welding|joint|jt|jnt|wld|seam|weld joint|welding joint|weld seam|(?:schweiss)? ?naht|soudure|soldadura|junta|solda|costura|saldatura|giunto|las|lasnaad|svets|sveis|svejsning|spoiny?|kaynak|стыка?|шва|шов';
const DATE = 'date|dt|datum|fecha|data|dato|tarihi?|дата';
const TYPE = 'type|typ|tipo|art';
const WELDER =
  'welders?|wldr|weldor|welded by|welding operator|stencils?|stamps?|schweisser|soudeurs?|soldador(?:es)?|saldatore|lasser|svetsare|sveiser|svejser|spawacza?|kaynakci|сварщика?|клеимо|焊工(?:号|编号|代号)?';
const DRAWING =
  'drawings?|dwg|drg|dwng|drw|iso|isometric|isometrics|zeichnungs?|isometrie|plan|dessin|isometrique|plano|isometrico|desenho|disegno|tekening|ritnings?|tegnings?|rysunku|rysunek|resim|чертежа?|图号';
const WPS = 'wps|weld(?:ing)? procedure(?: specification| spec)?|schweissanweisung|dmos|eps';
const HEAT =
  'heats?|ht|cast|chg|chargen?|schmelzen?|coulee|colada|corrida|colata|wytopu?|плавк[аи]|炉号|炉批号';
const MATERIAL =
  '(?:base |parent |pipe )?(?:materials?|matl|mat)|(?:base|parent) metal|(?:grund)?werkstoff|materiau|matiere|materiale|materiaal|материал|材质';

export const PASSES: [pass: string, spellings: RegExp][] = [
  ['repair', /\b(repairs?|repaired|reshoot|re shoot|retest|re test|reparatur|reparation|reparo)\b/],
  ['root', /\b(root|wurzel|racine|raiz|radice)\b/],
  ['hot', /\bhot\b/],
  ['fill', /\b(fill|filler|filling|fulllage|remplissage|relleno|enchimento)\b/],
  ['cap', /\b(cap|capping|cover|final|decklage|finition|acabado|acabamento)\b/],
  ['tack', /\btack\b/],
];

const PASS =
  'root|hot|fill|filler|filling|cap|capping|cover|final|tack|repair|pass|run|and|wurzel|fulllage|decklage|racine|remplissage|finition|raiz|relleno|acabado|enchimento|acabamento|radice';
const WHICH = '\\d{1,2}|[ab]|1 ?st|2 ?nd';

/** The whole heading is made of these words, in any order, and has one of each `needed` kind. */
function madeOf(needed: string[], others = ''): RegExp {
  const words = [...needed, others].filter(Boolean).join('|');
  const checks = needed.map((kind) => `(?=(?:.* )?(?:${kind})(?: |$))`).join('');
  return new RegExp(`^${checks}(?:(?:${words})(?: |$))+$`);
}

/** Longer than this, a text is a sentence. It also bounds the time that the patterns take. */
export const MOST_WORDS = 7;

export type Spelled = LogField | 'date' | 'status' | 'welderName';

type Spelling = [field: Spelled, rank: number, pattern: RegExp];

/** A weld field's label, and the headings that its row lists. Plain words need no escaping. */
function listedSpelling(key: WeldFieldKey): Spelling {
  const { label, log } = WELD_FIELDS[key];
  return [key, 2, new RegExp(`^(?:${[label, ...log.headings].map(plainWords).join('|')})$`)];
}

/** The first match counts. Of two columns for one value, the higher `rank` wins. */
export const SPELLINGS: Spelling[] = [
  ['specRef', 2, /^welding code$/],
  ['code', 3, madeOf([WELD, ID], 'map|field|shop|new|unique')],
  ['code', 3, /^(wn|w no|wid|w id|j no|焊口号|焊口编号|焊缝编号|焊缝号)$/],
  ['code', 2, madeOf([WELD])],
  ['code', 1, /^(id|no|mark|tag)$/],
  ['welderName', 1, madeOf([WELDER, 'names?|nom|nombre|nome'], `${PASS}|${WHICH}`)],
  [
    'welders',
    2,
    madeOf(
      [WELDER],
      `${ID}|ids|${PASS}|${WHICH}|name|symbol|initials|weld|operator|stempel|kennung|poincon|repere|estampa|sinete`,
    ),
  ],
  ['drawing', 3, madeOf([DRAWING], `${ID}|name|shop|piping|erection|fab|assembly`)],
  ['sheet', 1, /^(drawing|dwg|iso) (sheet|sht)( no)?$/],
  ['drawing', 2, madeOf([DRAWING], `${ID}|line|spool|sheet|sht|rev|and|or`)],
  ['drawing', 1, madeOf(['weld map|map|document|doc'], ID)],
  ['sheet', 1, madeOf(['sheet|sht|sh|blatt|folio|hoja|folha'], ID)],
  ['wps', 2, madeOf([WPS], `${ID}|${PASS}|${WHICH}|used|rev|pqr|applicable|weld`)],
  ['wps', 1, madeOf(['procedure'], ID)],
  [
    'heatNumbers',
    2,
    madeOf(
      [HEAT],
      `${ID}|${WHICH}|material|mat|pipe|fitting|part|item|component|side|base|lot|batch|upstream|downstream|us|ds|left|right`,
    ),
  ],
  [
    'weldDate',
    3,
    madeOf(
      [
        DATE,
        'weld|welded|welding|soudage|soudure|soldadura|soldeo|soldagem|solda|saldatura|spawania|kaynak|сварки',
      ],
      'completed?|completion|finish(?:ed)?|end',
    ),
  ],
  [
    'weldDate',
    3,
    /^(welded on|(schweiss|las|svets|sveise) ?(datum|dato)|geschweisst am|焊接日期)$/,
  ],
  ['weldDate', 2, madeOf([DATE, 'completed?|completion'])],
  ['repairDate', 2, madeOf([DATE, 'repair|repaired|re ?weld|re ?work'], `weld|welding|${WHICH}`)],
  ['date', 1, madeOf([DATE])],
  [
    'shopOrField',
    2,
    /^(weld )?(shop (or )?(field|site)|(field|site) (or )?shop|s f|f s|sw fw|fw sw|werkstatt baustelle|taller campo)( weld| joint)?$/,
  ],
  ['weldType', 2, madeOf([TYPE, 'weld|welding|soudure|soldadura|solda|saldatura'])],
  ['weldType', 2, /^((schweiss)?naht ?(art|typ|form)|lastype)$/],
  [
    'jointType',
    2,
    madeOf([`${TYPE}|design|configuration|config`, 'joint|jt|junta|giunto'], 'weld'),
  ],
  ['weldType', 1, madeOf([TYPE])],
  ['size', 4, madeOf(['size'], 'weld|fillet|leg|length|required')],
  [
    'size',
    3,
    madeOf(
      [
        'size|dia|diam|diameter|nps|dn|nb|od|durchmesser|nennweite|abmessung|diametre|diametro|srednica|диаметр|规格|管径',
      ],
      'joint|pipe|line|weld|nominal|nom|inch|in|outside',
    ),
  ],
  [
    'thickness',
    3,
    madeOf(
      [
        'thickness|thk|thick|wt|wall|wanddicke|wandstarke|dicke|epaisseur|espesor|espessura|spessore|wanddikte|толщина|壁厚',
      ],
      'pipe|plate|material|nominal|weld|joint|sch|schedule',
    ),
  ],
  ['thickness', 2, madeOf(['schedule|sch|sched|cedula'], 'pipe|rating')],
  [
    'process',
    2,
    madeOf(
      ['process|processes|(?:schweiss)?(?:verfahren|prozess)|procede|proceso|processo|lasproces'],
      `weld|welding|soudage|soldadura|soldagem|used|${PASS}|${WHICH}`,
    ),
  ],
  ['material', 2, madeOf([MATERIAL], `${WHICH}|${TYPE}|grade|spec|specification`)],
  ['spool', 2, madeOf(['spool|piece|pc|assembly|member|carrete'], `${ID}|or|pipe`)],
  ['line', 2, madeOf(['line|pipeline|(?:rohr)?leitungs?|ligne|linea|linha'], `${ID}|pipe`)],
  [
    'testPackage',
    3,
    madeOf(
      [
        '(?:hydro ?)?(?:test|hydro) ?(?:package|pack|pkg|pk|circuit|loop)|prufkreis|paquete prueba|pacote teste',
      ],
      `${ID}|pressure|piping`,
    ),
  ],
  [
    'location',
    2,
    madeOf(
      ['location|section|area|zone|grid|gridline|elevation|ort|emplacement|ubicacion|local'],
      'weld|joint|no|line',
    ),
  ],
  [
    'remarks',
    2,
    madeOf(
      [
        'remarks?|comments?|notes?|bemerkung(?:en)?|anmerkung(?:en)?|remarques?|observations?|observaciones|observacoes|obs|comentarios?|opmerking(?:en)?|uwagi|примечание|备注',
      ],
      'and|general|qc|weld|inspector',
    ),
  ],
  ['cutOutOn', 2, /^(cut ?out (on|date)|date cut ?out)$/],
  ['replaces', 2, /^replaces( weld)?$/],
  ['status', 1, /^(weld |joint |final |current )?(status|estado|statut)$/],
  ...WELD_FACT_KEYS.map(listedSpelling),
];

export const ROW_COUNTER =
  /^((s|sr|sl|ser|serial|seq|row|item|lfd) )?no$|^(sn|sno|sr|seq|serial|row|item)$/;

export const METHODS: [method: string, spellings: RegExp][] = [
  ['fit-up', /\b(fit ?up|fitting up)\b/],
  ['PWHT', /\bpwht\b/],
  ['PMI', /\bpmi\b/],
  ['hardness', /\b(hardness|harte|durete|dureza)\b/],
  ['PAUT', /\b(paut|phased array)\b/],
  ['TOFD', /\btofd\b/],
  ['RT', /\b(rt|r t|x ?ray|radio(gra\w+)?|rx|rontgen\w*|durchstrahlung\w*)\b/],
  ['UT', /\b(ut|u t|ultras\w+)\b/],
  ['MT/PT', /\b(mt pt|pt mt|mpi dpi|dpi mpi)\b/],
  ['MT', /\b(mt|m t|mpi|mpt|mag(netic)? particle|magnetoscopie)\b/],
  ['PT', /\b(pt|p t|dpi|dpt|lpi|lpt|(dye |liquid )?penetrant|dye pen|ressuage)\b/],
  ['root', /\broot (visual|vt|inspection|insp)\b|^root(?= (result|report))/],
  ['VT', /\b(vt|v t|visual|visuell?e?|vis|sichtprufung)\b/],
  ['NDE', /\b(nde|ndt|zfp|cnd)\b/],
];

/** The usual name of a method, for a cell that holds one and nothing else. */
export function knownMethod(text: string): string | undefined {
  const words = plainWords(text).replace(/ (test(ing)?|exam(ination)?)$|(?<!root) inspection$/, '');
  return METHODS.find(([, spelling]) => spelling.exec(words)?.[0] === words)?.[0];
}

/** `Re-RT`, `Reshoot`, `after repair`, `R1` */
export const REEXAMINATION =
  /\b(repairs?|repaired|reparatur|reparation|reparo|re ?(shoot|shot|test|check|work|weld|exam(ination)?|inspection)|re|r(?= \d))\b/;

export const ACCEPT = 'acc|accept|accepted|acceptable|pass|passed|ok|sat|approved';
export const REJECT = 'rej|reject|rejected|fail|failed|nok|unsat';
const OUTCOME =
  'results?|res|disposition|outcome|verdict|acceptance|evaluation|(?:pruf)?ergebnis|befund|bewertung|resultats?|resultados?|risultato|esito|resultaat|wynik|sonuc|результат|结果|a r|p f';
const CHECK =
  'inspection|insp|inspected|test|tested|testing|exam|examination|check|qc|qa|prufung|inspeccion|inspecao|controle';
const REPORT =
  'reports?|rpt|rep|(?:pruf)?berichts?|protokoll|rapport|informe|reporte|relatorio|rapporto';
const AROUND = `${CHECK}|final|weld|welding|overall|or|and|after|shot|\\d|r`;

/** What a heading can say once its method has been taken out. */
export const RESULT_SPELLINGS = {
  method: madeOf([`${TYPE}|method|stage`], `${CHECK}|or`),
  resultDate: madeOf(
    [`${DATE}|prufdatum`],
    `${AROUND}|${REPORT}|${OUTCOME}|${ACCEPT}|done|completed?`,
  ),
  reportNumber: madeOf([REPORT], `${AROUND}|${ID}`),
  result: madeOf([`${OUTCOME}|${ACCEPT}|${REJECT}|status`], `${AROUND}|y no|yes no`),
  /** A column for ticks, whose heading gives the result. */
  tick: madeOf([`${ACCEPT}|${REJECT}`]),
  /** The method alone, so that only the cells can say what the column holds. */
  bare: new RegExp(`^(?:(?:${AROUND})(?: |$))*$`),
  /** Without a method, a date or a type is a result's only where the heading says so. */
  aboutChecks: new RegExp(`\\b(?:${CHECK}|${REPORT}|${OUTCOME}|prufdatum)\\b`),
};
