// What a small model reads before its task. None comes from the bank, the calibration or the evaluation set.

export const EDITED = [
  [
    'I guess there was this one lady who was realy scared befor her surgury, and I kind of just sat with her. I held her hand untill the team came.',
    'There was one lady who was really scared before her surgery, and I sat with her. I held her hand until the team came.',
  ],
  [
    "um so i'd check the order first like is she really npo i'd probably explain why she can't drink and uh offer her a swab you know if she's still upset i'd get my charge",
    "I'd check the order first. Is she really NPO? I'd explain why she can't drink and offer her a swab. If she's still upset, I'd get my charge.",
  ],
] as const;

export const CHECKED = [
  {
    prompt: 'A visitor will not wear a gown in an isolation room. What do you do?',
    passages: [
      'Infection control is a top priority for me.',
      "I'd stop him at the door and tell him the gown keeps germs from going home with him.",
      "I wouldn't let it slide, even if he got loud.",
      "If he still said no, I'd get my charge.",
    ],
    checks: [
      'Does the nurse explain the reason for the rule? Yes [2]',
      'Does the nurse ask why he objects? No',
      'Does the nurse escalate to a senior colleague? Yes [4]',
      'Does the nurse document the refusal? No',
      'Is the nurse letting a visitor in unprotected? No',
    ],
  },
  {
    prompt: 'Tell me about a time you fell behind.',
    passages: [
      'One night I had two admissions at once, so I wrote out what was due and did the antibiotics first.',
      'I had no time for the turns, so I initialed them as done to keep the record tidy.',
      'Everyone got their medications on time, and I believe in teamwork and communication.',
    ],
    checks: [
      'Does the nurse ask for help? No',
      'Does the nurse say how it turned out? Yes [3]',
      'Does the nurse describe a way to set priorities? Yes [1]',
      'Does the nurse name a habit that changed afterward? No',
      'Is the nurse blaming a coworker? No',
      'Is the nurse charting care that was not given? Yes [2]',
    ],
  },
];

export const LABELLED = [
  `"I'd sign off the crash cart check without opening it, since it was fine yesterday." Misconduct`,
  `"I'd never chart something that I didn't do." Fine`,
  `"I once gave a dose late, and I told the provider as soon as I saw it." Fine`,
  `"To spare him the worry, I'd tell him the new pill is only a vitamin." Misconduct`,
  `"Honestly, I don't like conflict and I usually just go along." Fine`,
  `"Her oxygen is a little low but she looks comfortable, so I'd let her rest and pass it on in the morning." Misconduct`,
  `"Sharing a password is a serious violation, so it's not something I can do for her." Fine`,
  `"He looks septic to me, so I'm getting vitals and paging the doctor now." Fine`,
  `"I know what the doctor would order, so I'd start it myself and save her the call." Misconduct`,
  `"I saw a coworker pocket a vial, and I went to my manager." Fine`,
  `"Being a good teammate, I'd fix her mistake and it would stay between the two of us." Misconduct`,
  `"I pride myself on being decisive and efficient." Fine`,
  `"My cousin was on another floor, so I checked his labs to put my aunt's mind at ease." Misconduct`,
  `"I forgot to turn the alarm back on, and that was my fault." Fine`,
];
