// The Oxford editors' footnotes are not in the source, but their letters are, glued to words.
// No rule tells "spirita" from "Cana", so those found by spelling are listed.
const LETTER_AFTER = `
  Goda timeb likewisec Godd worlde Lifef bornh menk notm wordq notr madea folde birthI bodyt masterx
  gifty disciplesa baptismc motherd Perhapse thitherg bitternessh whatsoeveri sayk abovea bornb
  humblyk trutha thusb deathc Samaritansd Abrahame onee Nativityf thisd aloneg nativityh Fatheri
  Sonk readl shamem perisho menb distributedc breakingd mounte resurrectionf clearlyg doh heavenk
  understanda withdrewb bodyb feasta allb desertd wasa eldesta perhapsc heartc Fathere Godf
  naturesg thish seditiona soulsa Himb lifeb narrationa passiona Satanb thatf worlda thingsb
  linena glorya addsc himd believersa onea scarleta titlea downwardsb Helvidiusd fillinga thea
  Hereticsb thata righta crushedb deada kindleda Origena chrismb sinsc highd baptisme
  confirmatione leti synagoguek devilso sayp Himq personsr laket righteousnessu themv Catholicx Buty
  hime Juliang meritsh Cerinthusk possiblel firem religiono himp himq separatec hourd Hebrewa
  Christc Virgind Marye Origenf exampleg labouringh Racheli vesselk Esromm isn willingo Naassonp isq
  Rahabr Boozt servantu burntx Davidy bitternessz loftya Salomonb incensec oathc Roboamd Asae
  Jothamf Ahazg Aaronh Lordi Jechoniask Salathiell Godm Babylonn Eliacimo virginq Lordr Halmaa
  understandingc Antipatera easta preachingb Elijahc Holyd rootse sinsd ise baptismg ush booksi
  spirita Faustusa annihilatedb readingc Christe foreignf drinkg committedh openlya Heavenb drinkb
  attainedd Baptisme uncleannessa Bodya supposeb animatec Jerusalemb Siloc anothera Ebionitesa Godb
  deniedb brethrena virginitya presencea textp Johnq sor lifetimeu resurrectiond backwardsa
  mountainsb Gospela propensityb Cratesh entitleda worksa treeg foundh teethk bridea baptismb
  Easterc weekb Bloodc Thise sideh mysteriesn builtr languaget writesu naturesa expoundedb Navec
  Himf revelationa`;
const LETTER_BEFORE = 'nHowever wThere fThis aMount cand';

const anyOf = (words: string) => new RegExp(`\\b(?:${words.trim().replace(/\s+/g, '|')})\\b`, 'g');

const ENDS_IN_MARK = anyOf(LETTER_AFTER);
const STARTS_WITH_MARK = anyOf(LETTER_BEFORE);
/** A figure glued to a word, or a letter to a stop. References in brackets are passed over. */
const OTHER_MARK =
  /(\([^()]*\))|[1-3](?:(?<=[a-z].)\b|(?<= .)(?!st\b|nd\b|rd\b)(?=[A-Za-z]{2}))|(?<=[a-z]{2}[.,;])[a-z](?= )|[\^`]/g;

export const withoutFootnoteMarks = (text: string) =>
  text
    .replace(ENDS_IN_MARK, (word) => word.slice(0, -1))
    .replace(STARTS_WITH_MARK, (word) => word.slice(1))
    .replace(OTHER_MARK, '$1');
