- title: The top third of the page
  tips:
    - Put your credentials after your name, degree first and then license, as in BSN, RN. List only what you hold today.
    - Give a city and state, one phone number and a plain email address. Leave off your street address and photo.
    - Replace the objective with two lines that name your level, your setting and the unit you want. A manager should know in ten seconds why you applied to theirs.
    - Keep to one page as a student or new grad, and two once you have several years of practice.
- title: Licenses and certifications
  tips:
    - Name the state, say whether the license is multistate, and give the month and year it expires.
    - If you have not taken the NCLEX, give the month you plan to test. Do not write RN until your board has issued the license.
    - List BLS, ACLS, PALS or NRP with the issuer and expiration. Many employers accept only certain issuers, so check the posting.
    - Put a specialty certification near the top. If you are still studying for it, say so and give the exam month.
- title: Clinical rotations and capstone
  tips:
    - Lead with your capstone or the rotation closest to the job. Give the unit type, hours and the patient load you carried under supervision.
    - Give each other rotation one line with the setting and hours. Every student took vital signs, so use the space for what was particular to yours.
    - Keep rotations under their own heading so that no one mistakes them for employment.
    - Drop the section after about a year of working as a nurse.
- title: Bullets that show your practice
  tips:
    - Open each job with the unit's size, patient population and usual ratio. That one line tells a manager what you can handle.
    - Start each bullet with what you did and end with what changed. "Taught daily weights with teach-back before heart failure discharges" says more than "responsible for patient education."
    - Use a number only if you could explain in the interview where it came from. For a team's result, name your part in it.
    - Count charge shifts, orientees precepted, committees and audits. Experienced nurses often leave these off, and they are what sets two resumes apart.
- title: Aide work and earlier careers
  tips:
    - Treat work as an aide, tech, EMT or LPN as clinical experience. Name the unit and the changes you noticed and reported, within that role's scope.
    - From jobs outside health care, keep what a unit needs, such as calming upset people, training new staff or years of reliable attendance.
    - Explain a gap of more than six months in one neutral line, such as family caregiving or full-time study. You owe no medical details.
- title: Getting through screening software
  tips:
    - Use one column, standard headings and real text. Tables, icons and text boxes can scramble when the application system reads them.
    - Use the posting's own words where they are true of you, and write key terms both ways once, as in intensive care unit (ICU).
    - Name the charting systems and equipment you have used yourself.
    - After you upload, read every field that the site filled in. Wrong dates and job titles are common.
- title: Before you send it
  tips:
    - Remove anything that could point to one patient, including rare diagnoses and cases that made the news.
    - Make your dates and titles match the application, since the background check will compare them.
    - Ask each reference first. Managers usually want someone who supervised you, such as a preceptor, clinical instructor or charge nurse.
    - Pick one true story for each bullet and save it under STAR Stories. Anything on the page is fair to ask about.
