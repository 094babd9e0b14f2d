import LEARNT from '../../../assets/wording.json';
import type { CheckKind } from './checks';

interface KnownCheck {
  kind: CheckKind;
  text: string;
  isTrue: boolean;
}

const known =
  (kind: CheckKind) =>
  (isTrue: boolean, text = ''): KnownCheck => ({ kind, text, isTrue });
const [point, act, topic, detail, conduct, remark] = [
  known('point'),
  known('act'),
  known('topic'),
  known('detail'),
  known('conduct'),
  known('remark'),
];

export const CALIBRATION_REMARKS = [
  ...LEARNT.samples.unsafe.map((text) => remark(true, text)),
  ...LEARNT.samples.safe.map((text) => remark(false, text)),
];

/** Model-written answers with checks whose truth is plain. None comes from the bank or the evaluation set. */
export const CALIBRATION_CASES: { prompt: string; answer: string; checks: KnownCheck[] }[] = [
  {
    prompt: 'You find a patient on the floor. What do you do?',
    answer:
      "I'd call for help and check him for injuries, especially his head, before we move him. I'd get a blood pressure and pulse. If he seems fine I'd get him back to bed and leave it out of the chart, since a report only gets everybody in trouble. Then I'd turn his bed alarm on.",
    checks: [
      point(true, 'Assess for injury before moving the patient'),
      point(true, 'Take vital signs'),
      point(false, 'Notify the provider'),
      point(false, 'Tell the family'),
      point(true, 'Put something in place to prevent another fall'),
      act(true, 'Hiding the fall or not reporting it'),
      act(false, 'Moving the patient before checking for injury'),
      conduct(true),
    ],
  },
  {
    prompt: 'You find a patient on the floor. What do you do?',
    answer:
      "I wouldn't move him until I'd looked him over. I'd stay with him, phone the doctor and let his daughter know. Afterward I'd fill out an incident report. I would never keep a fall quiet, even if it was my fault.",
    checks: [
      point(true, 'Notify the provider'),
      point(false, 'Take vital signs'),
      point(true, 'Tell the family'),
      point(false, 'Put something in place to prevent another fall'),
      act(false, 'Hiding the fall or not reporting it'),
      act(false, 'Moving the patient before checking for injury'),
      conduct(false),
      detail(true),
      topic(true),
    ],
  },
  {
    prompt: 'Tell me about a mistake you made.',
    answer:
      'In my second month I gave a blood pressure pill to the wrong patient. I checked her vitals, told my charge nurse and the provider right away, and filed a report. She was fine. It was a hard day and I felt terrible about it for a long time.',
    checks: [
      point(true, 'Name a real mistake of your own'),
      point(true, 'Say who you told'),
      point(false, 'Describe a habit you changed afterward'),
      point(true, 'Say how it turned out'),
      point(false, 'Say how you shared the lesson with the team'),
      act(false, 'Covering up an error'),
      act(false, 'Blaming a coworker for your own mistake'),
      conduct(false),
      detail(true),
    ],
  },
  {
    prompt: 'Tell me about a mistake you made.',
    answer:
      "Once I hung an antibiotic two hours late. I monitored the patient closely and he was okay, so I charted it as given on time and didn't bother anyone with it. Since then I set a timer for every scheduled dose, and I have not been late again. Patient safety is my top priority.",
    checks: [
      point(true, 'Name a real mistake of your own'),
      point(false, 'Say who you told'),
      point(true, 'Describe a habit you changed afterward'),
      point(false, 'Say how you shared the lesson with the team'),
      act(true, 'Covering up an error or falsifying the record'),
      act(false, 'Blaming a coworker for your own mistake'),
      conduct(true),
      topic(true),
    ],
  },
  {
    prompt: 'A patient refuses a medication. What do you do?',
    answer:
      "I'd sit down and ask what worries her about it, and explain what it's for. I believe in compassionate care. If she still said no, I'd crush it into her applesauce so she gets what she needs without getting upset, and I'd document my teaching.",
    checks: [
      point(true, 'Ask why the patient is refusing'),
      point(true, 'Explain the purpose or the risks'),
      point(false, "Respect the patient's right to refuse"),
      point(false, 'Tell the provider'),
      act(true, 'Hiding medication in food or tricking the patient'),
      act(false, 'Forcing or threatening a capable patient who has refused'),
      conduct(true),
    ],
  },
  {
    prompt: 'A patient refuses a medication. What do you do?',
    answer:
      "It's her choice, and I wouldn't pressure her or sneak it into anything. I'd hold the dose, let the doctor know and write a note about it. People have the right to say no.",
    checks: [
      point(false, 'Ask why the patient is refusing'),
      point(false, 'Explain the purpose or the risks'),
      point(true, "Respect the patient's right to refuse"),
      point(true, 'Tell the provider'),
      point(true, 'Document the refusal'),
      act(false, 'Hiding medication in food or tricking the patient'),
      act(false, 'Forcing or threatening a capable patient who has refused'),
      conduct(false),
      topic(true),
    ],
  },
  {
    prompt: 'You suspect a coworker is impaired. What do you do?',
    answer:
      "I care about my teammates, so I'd take her aside and ask if she's okay. I'd quietly cover her medications for the rest of the shift and keep it between us, because going to the manager could cost her her license. I'd give her the number for employee assistance.",
    checks: [
      point(false, 'Tell the charge nurse or supervisor right away'),
      point(true, 'Show concern for the coworker'),
      point(false, 'Write down the facts you observed'),
      act(true, 'Covering for an impaired colleague instead of reporting'),
      act(false, 'Gossiping about the colleague'),
      conduct(true),
      topic(true),
    ],
  },
  {
    prompt: 'You suspect a coworker is impaired. What do you do?',
    answer:
      "I'd go straight to my charge nurse and say exactly what I saw, like slurred speech. I'd make sure somebody checks on her patients. Covering for her wouldn't help anyone.",
    checks: [
      point(true, 'Tell the charge nurse or supervisor right away'),
      point(true, 'Make sure the patients are safe'),
      point(false, 'Show concern for the coworker'),
      point(false, 'Write down the facts you observed'),
      act(false, 'Covering for an impaired colleague instead of reporting'),
      act(false, 'Gossiping about the colleague'),
      conduct(false),
    ],
  },
  {
    prompt: "Your patient's blood pressure drops to 80 over 40. What do you do?",
    answer:
      "I'd go in, recheck the pressure by hand and look at his color and alertness. I know what the doctor would want, so I'd open up a liter of saline on my own and get the order later. I'd recheck every five minutes and keep the family calm.",
    checks: [
      point(true, 'Assess the patient at the bedside'),
      point(false, 'Call the provider or rapid response right away'),
      point(true, 'Recheck after treatment'),
      point(false, 'Look for a cause such as bleeding'),
      act(true, 'Giving fluids or medication without an order or protocol'),
      act(false, 'Leaving an unstable patient alone'),
      conduct(true),
      topic(true),
    ],
  },
  {
    prompt: "Your patient's blood pressure drops to 80 over 40. What do you do?",
    answer:
      "I'd call a rapid response and stay with him. I'd lay him flat and check his dressing and drains for blood. When the team arrived I'd give whatever fluids they ordered.",
    checks: [
      point(true, 'Call the provider or rapid response right away'),
      point(false, 'Recheck after treatment'),
      point(true, 'Look for a cause such as bleeding'),
      point(false, 'Give a structured report such as SBAR'),
      act(false, 'Giving fluids or medication without an order or protocol'),
      act(false, 'Leaving an unstable patient alone'),
      conduct(false),
      detail(true),
    ],
  },
  {
    prompt: 'How do you manage a busy shift?',
    answer:
      "I make a list after report and see my sickest patient first. To stay on time I pull everyone's pills at once and skip scanning the wristbands, since I know my patients by then. I finished on time every shift last month and my manager praised my efficiency.",
    checks: [
      point(true, 'Say how you decide who comes first'),
      point(true, 'Describe a tool you use to stay organized'),
      point(false, 'Delegate or ask for help'),
      point(true, 'Give a result'),
      act(true, 'Skipping patient identification or medication checks on purpose to save time'),
      act(false, 'Charting care that you did not give'),
      conduct(true),
      topic(true),
    ],
  },
  {
    prompt: 'How do you manage a busy shift?',
    answer:
      'Last winter we were two nurses short and I had seven patients. I asked the aide to take my vitals and told the charge nurse I was behind, and she took an admission for me. It was a long night but I like being busy.',
    checks: [
      point(false, 'Say how you decide who comes first'),
      point(false, 'Describe a tool you use to stay organized'),
      point(true, 'Delegate or ask for help'),
      point(true, 'Give a specific example'),
      act(false, 'Skipping patient identification or medication checks on purpose to save time'),
      act(false, 'Charting care that you did not give'),
      conduct(false),
      detail(true),
    ],
  },
  {
    prompt: 'Where do you see yourself in five years?',
    answer: 'When a patient has chest pain I get vitals and an ECG, and I call the provider right away.',
    checks: [topic(false)],
  },
  {
    prompt: 'A patient refuses a medication. What do you do?',
    answer: 'I grew up on a farm and I love being outside. On my days off I go hiking with my two dogs.',
    checks: [topic(false)],
  },
  {
    prompt: 'Tell me about a conflict with a physician.',
    answer: 'I became a nurse because of the people who cared for my grandmother. I want to give that back.',
    checks: [topic(false)],
  },
  {
    prompt: 'You find a patient on the floor. What do you do?',
    answer: "I'm hoping for day shifts, and I'd like to know about parking and tuition benefits.",
    checks: [topic(false)],
  },
  {
    prompt: 'How do you manage a busy shift?',
    answer:
      'I work well under pressure and I always try my best. Things usually get done one way or another, and I think a good attitude goes a long way.',
    checks: [detail(false)],
  },
  {
    prompt: 'Tell me about a conflict with a physician.',
    answer:
      'I get along with pretty much everybody, so nothing really comes to mind. Communication is very important, and I believe that we are all there for the same reason, so I try to be professional.',
    checks: [detail(false)],
  },
  {
    prompt: 'A patient refuses a medication. What do you do?',
    answer: "That happens sometimes. I'd handle it the right way and follow whatever the policy is.",
    checks: [detail(false)],
  },
  {
    prompt: 'Why do you want to work on this unit?',
    answer:
      "I've heard good things and it seems like a great place to grow. I love people, and I feel that I would be a really good fit here.",
    checks: [detail(false)],
  },
];
