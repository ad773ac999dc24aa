import type { Lang } from '../../../shared/model/languages';

/** What a full stop means after certain words. All are lower case, with no final stop. */
export interface Abbreviations {
  /** Stand before what they belong to, so never end a sentence: "Dr. Okoye". */
  leading: string;
  /** Are short only before a number, and may be whole words elsewhere: "No. 8". */
  beforeNumber: string;
  /** End a sentence only if one of the `openers` follows: "Apple Inc. Chief Executive", "Apple Inc. The firm". */
  trailing: string;
  /** Words that have a capital only at the start of a sentence. */
  openers: string;
}

const NONE: Abbreviations = { leading: '', beforeNumber: '', trailing: '', openers: '' };

/** Names keep these in the text of any language. */
export const INTERNATIONAL = { leading: 'mr mrs dr prof vs', trailing: 'inc ltd corp jr st' };

export const ABBREVIATIONS: Record<Lang, Abbreviations> = {
  en: {
    leading: `ms mx messrs drs rev hon gen gov sen sens rep reps lt col sgt capt cmdr adm maj cpl pvt supt det insp pres
      atty fr mt ft e.g i.e cf viz approx v`,
    beforeNumber: 'no nos jan feb mar apr jun jul aug sep sept oct nov dec p pp vol art fig ch sec ca est tel ext rs',
    trailing: `co bros sr ave blvd rd dept univ assn plc a.m p.m ph.d calif fla ariz colo conn mich minn okla tenn wis
      va ky ga md pa`,
    openers: `a an the this that these those there here he she it they we i you his her its their our my your but and yet
      so however meanwhile now then in on at by for from with as after before when while if although because since some
      many most all both each no nobody none one what who why how last next officials police people prices according
      despite later still also other others everyone today`,
  },
  es: {
    leading: `sr sra srta sres sras dra drs lic ing arq profa dña gral cnel tte sto sta av avda ej p.ej aprox excmo excma
      ilmo pdte mons fdo cf ee`,
    beforeNumber:
      'núm nro no n pág págs p pp art arts cap vol tel fig ene feb mar abr jun jul ago sep sept oct nov dic',
    trailing: 'uu ee.uu ud uds vd cía dpto depto a.c d.c a.m p.m jj oo ff aa cc rr hh',
    openers: `el la los las un una unos unas este esta estos estas esto ese esa eso él ella ellos ellas su sus pero sin en
      por para con según tras desde al a no se y es fue hay nadie ahora allí luego después también además cuando si
      aunque muchos muchas todos lo hoy ayer durante qué cómo`,
  },
  fr: {
    leading: 'm mm mme mmes mlle me mgr pr ste av apr bd cf ex env',
    beforeNumber: 'no n p pp art vol chap fig tél janv févr avr juil sept oct nov déc',
    trailing: 'j.-c cie hab éd',
    openers: `le la les l un une des ce cet cette ces cela c il elle ils elles on nous je son sa ses leur mais en dans
      pour par avec selon après avant depuis à au aux et puis ensuite si quand personne tout tous plusieurs`,
  },
  de: {
    leading: `hr fr frl dipl ing med rer nat phil jur bzw ca vgl ggf evtl inkl exkl zzgl bzgl sog geb gest ehem stellv
      z.b d.h u.a v.a z.t bspw mind hl dt engl lt`,
    beforeNumber: 'nr art abs s bd kap abb tel rd max jan feb febr apr aug sep sept okt nov dez',
    trailing: 'mio mrd tsd str co jh jhd chr e.v std min jan feb febr apr aug sep sept okt nov dez',
    openers: `der die das den dem des ein eine einen einem einer dies diese dieser dieses er sie es wir ich man sein seine
      ihr ihre aber doch und in im am an auf bei mit nach vor für von zu zum zur seit laut als wenn weil dann danach
      damit dabei dort da auch nun jetzt heute viele alle niemand so wer was wie deshalb außerdem zudem trotzdem noch`,
  },
  pt: {
    leading: 'sr sra srta srs dra drs profa eng exmo exma gen cel ten sgt dep sen gov pe sto sta av ex aprox cf',
    beforeNumber: 'n no núm p pp pág págs art arts cap vol tel fig jan fev mar abr mai jun jul ago set out nov dez',
    trailing: 'ltda cia a.c d.c séc depto',
    openers: `o a os as um uma este esta esse essa isso isto ele ela eles elas seu sua mas em no na nos nas por para com
      segundo após desde não se e é foi há ninguém agora depois também além quando muitos todos hoje ontem`,
  },
  ru: {
    leading: 'ул пр просп пер пл им св проф акад доц ген тов гр оз пос дер англ лат напр см т.е т.к т.н т.ч',
    beforeNumber: 'стр рис табл ст п ч д кв корп тел ок',
    trailing: 'гг вв тыс млн млрд трлн руб долл коп обл чел мин сек н.э',
    openers: `в во на по с со к о об у за из от для при после до он она оно они мы я его её ее их это этот эта эти но а и
      однако также там тогда теперь сейчас затем потом как если когда все никто не многие сегодня кроме`,
  },
  zh: NONE,
  ja: NONE,
  hi: {
    ...NONE,
    leading: `मि सेन डॉ डा प्रो पं स्व श्री मो कु सं रु ई ए बी सी डी एफ जी एच आई जे के एल एम एन ओ पी क्यू आर एस टी यू वी डब्ल्यू एक्स वाई
      जेड कि.मी उ.प्र म.प्र`,
  },
  ar: { ...NONE, leading: 'د أ أ.د ص ق' },
};
