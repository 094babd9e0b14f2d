/** Common names that are not also common words. They settle only what capitals and grammar leave open. */
import { wordSet } from './words';

const GIVEN_NAMES = wordSet(`
  aaron adam agnes ahmed aiden aisha alan albert alex alexander alice alicia amanda amy ana andre andrea andrew angela ann
  anna anne annie anthony antonio arthur ashley ava barbara ben benjamin bernice beth betty beverly bob bobby bonnie
  brandon brenda brian bruce carl carlos carmen carol carolyn catherine charles charlie charlotte cheryl chloe chris
  christine christopher cindy clara clarence connie cynthia dan daniel darlene dave david debbie deborah debra denise
  dennis diana diane diego dolores donald donna doris dorothy douglas earl eddie edith edna edward elaine eleanor elena
  elijah elizabeth ella ellen emily emma eric ernest esther ethan ethel eugene evelyn fatima florence frances fred gary
  george gerald gladys gloria greg gregory hannah harold harry heather helen henry herbert howard irene isabella jack
  jacob james jamal jane janet janice jason jean jeff jeffrey jennifer jerry jessica jim jimmy joan joanne joe john
  johnny jonathan jorge jose josé joseph josephine joshua joyce juan judith judy julia julie justin karen katherine
  kathleen kathy keith kenneth kevin kimberly larry laura lawrence leo leonard liam lillian linda lisa lois lorraine
  louis louise lucas lucy luis marcus margaret maria marie marilyn marjorie martha marvin mary mason mateo matthew maya
  megan melissa mia michael michelle miguel mike mildred mohammed muhammad nancy nathan nicholas nicole noah norma norman
  olivia omar oscar pamela patricia patrick paul paula pedro peggy peter philip phyllis priya rachel ralph raymond
  rebecca richard rita robert roger ronald rosa roy russell ruth ryan sam samuel sandra sara sarah scott sean sharon
  shirley sofia sophia stanley stephanie stephen steve steven susan sylvia teresa thelma theresa thomas tim timmy timothy
  tom tommy tony tyler victor vincent walter wanda wayne william willie`);

const SURNAMES = wordSet(`
  adams ali allen bailey baker barnes bell bennett brooks brown butler campbell carter castillo chen clark coleman collins
  cook cooper cox cruz davis diaz edwards evans fisher fleming flores foster garcia gonzales graham gray green hall harris
  hayes hill hughes jenkins jones kelly khan kim king lee lewis martin miller mitchell moore morales morgan morris murphy
  myers nguyen ortiz park parker patel perry phillips powell ramos reed reyes rivera roberts rogers ross ruiz sanders shah
  singh smith stewart sullivan taylor torres tran turner walker wang washington white williams wong wood wright young`);

export const isGivenName = (word: string): boolean => GIVEN_NAMES.has(word.replace(/'s$/, ''));

export const isKnownName = (word: string): boolean =>
  isGivenName(word) ||
  SURNAMES.has(word.replace(/'s$/, '')) ||
  /^(?:mc|o')[a-z]{3}|^(?!person|reason|season|lesson|poison)[a-z]{3,}(?:son|ez|sk[iy]|berg|stein)(?:'s)?$/.test(
    word,
  );
