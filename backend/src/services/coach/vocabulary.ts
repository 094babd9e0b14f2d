const list = (words: string): string[] => words.trim().split(/\s+/);

export const NEGATIONS = new Set(list('not no never without nobody nothing none neither nor cannot'));

/** Words that carry grammar rather than facts. */
export const FUNCTION_WORDS = new Set([
  ...NEGATIONS,
  ...list(`
    a an the this that these those some any each every all both either other another such same own
    i me my mine myself we us our ourselves you your yours yourself he him his himself she her hers herself
    it its itself they them their theirs themselves there here who whom whose which what when where why how
    whatever whoever whenever someone somebody something anyone anybody anything everyone everybody everything
    am is are was were be been being have has had having do does did done doing
    will would can could should may might must shall get gets got gotten getting go goes going went gone
    and or but so because since if unless although though while whether than then as until once
    of in on at to for from with by about into onto over under up down out off through during before after
    around between within across along toward towards upon against back away
    also too just really very quite even still only again now more most much many well instead rather
    like kind sort thing things stuff way lot bit um uh er okay ok yeah yes basically actually honestly
    probably maybe guess pretty anyway`),
]);

/** Words that a rewrite may add to join the user's sentences: none can state a fact. */
export const LINKING_WORDS = list(`
  first next finally afterward meanwhile however therefore example instance reason mean make made sure ensure
  important matter start begin began take took keep try use part point time approach`);

/** Ways to say one thing. A rewrite may swap within a line, so only true equivalents belong here. */
export const EQUIVALENTS = `
  provider doctor physician doc md
  tell told notify inform alert
  say said
  speak spoke spoken talk
  assess assessment evaluate examine
  recheck reassess reassessment
  medication med meds medicine drug
  ecg ekg
  coworker colleague teammate peer
  mistake error
  document documentation chart
  give gave given administer
  immediately promptly
  help assist
  stay remain
  teach taught educate education
  learn learnt
  see saw seen
  find found
  feel felt
  think thought
  know knew known
  keep kept
  make made
  take took taken
  write wrote written
  bring brought
  catch caught
  leave left
  hold held
  sit sat
  hear heard
  fall fell fallen
  choose chose chosen
  child children kid
  mother mom
  father dad
  grandmother grandma
  grandfather grandpa
  breath breathe breathing
  safe safety safely
  worry worried concern
  private privately privacy`
  .trim()
  .split('\n')
  .map(list);

/** A rubric's word, then words of an answer that bear on it. They guide evidence and never license a rewrite. */
export const RELATED = `
  vital pressure pulse saturation sat oxygen temperature bp
  assess check look listen vital
  check assess look verify confirm
  call tell page phone escalate
  tell call report explain
  report tell file call incident
  escalate call tell charge manager supervisor
  provider surgeon resident practitioner hospitalist
  heart cardiac
  team coworker aide tech charge staff
  coworker aide tech nurse
  family daughter son wife husband mother father parent
  instructor preceptor professor educator
  preceptor instructor educator mentor
  supervisor manager charge director
  manager supervisor director
  policy protocol procedure guideline
  protocol policy order
  result since now afterward ended
  learn lesson teach realize since
  change now since start
  improve better
  school class clinical rotation practicum capstone
  clinical rotation practicum capstone
  feedback tell evaluation
  patient man woman gentleman lady resident
  private aside alone quietly
  document note record
  record chart document report
  open look access
  access look open
  rest sit bed lie`
  .trim()
  .split('\n')
  .map(list);

/** A rubric point that starts with one of these asks the candidate to say something, not to do it. */
export const SPEAKING_VERBS = new Set(
  list(`say name describe give show state mention link connect tie share include admit own acknowledge
    recognize identify cite repeat point end close open sum summarize outline compare credit express relate`),
);

export const NUMBER_WORDS = list(`
  zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen twenty`);

export const OTHER_NUMBER_WORDS = new Set(
  list(
    'thirty forty fifty sixty seventy eighty ninety hundred thousand dozen half twice second third percent',
  ),
);
