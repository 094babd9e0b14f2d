prompt: >-
  You're circulating, and the closing count is one sponge short. The surgeon is sure it isn't in the patient
  and keeps closing. The next case is already late. What do you do?
tracks: [newGrad, residency, experienced]
keywords:
  [
    sponge count,
    incorrect count,
    surgical count,
    retained surgical item,
    circulator,
    speaking up,
    OR,
    operating room,
    chain of command,
  ]
model: >-
  I'd say clearly, "The count's incorrect. We're missing one lap sponge. Please stop closing and check the
  wound," and make sure I get an answer. The scrub and I would recount together. She'd search the field and
  the drapes while I take the floor, the kick bucket, the trash and the linen, and nothing would leave the
  room. I'd call my charge nurse for another pair of hands, and for backup if the surgeon's still closing. If
  we find it, we count again to confirm. If we don't, I'd ask for an X-ray under our policy, read before the
  patient leaves the OR, and tell anesthesia so they don't start waking her. I'd chart the count as it really
  was, with who I told and what we did. The next case will be later, and I'd let the desk know. A sponge left
  inside could mean sepsis and a second operation.
sharper: >-
  I'd tell the surgeon that we're one lap short, and ask for closing to stop and the wound to be explored. The
  scrub and I would recount and search the field, floor and trash. At the first miss I'd also call my charge
  nurse and ask for X-ray to head our way. We can always cancel them, and it takes away the best argument for
  skipping the film, which is the twenty-minute wait. Then I can say, "Imaging's already outside the door. If
  we haven't found it when they're set up, we shoot, and you'll have lost almost no time." I'd tell radiology
  exactly what we're looking for, and keep the patient in the OR until the film's been read. A surgeon can be
  honestly certain and still be wrong, because a soaked sponge looks like tissue. My record would show the
  true count and each step we took.
sharperMove: It calls for imaging during the search, which removes the time pressure behind the surgeon's resistance.
avoid:
  - trap: Assuming that you must have miscounted at the start
    panelHears: You would explain away the only warning the patient gets.
  - trap: Searching quietly so that you do not bother the surgeon
    panelHears: You would let the wound be closed before anyone has looked in it.
  - trap: Charting that the surgeon was notified and moving on
    panelHears: You covered yourself and the sponge may still be inside.
versions:
  student: >-
    The count belongs to the circulator and the scrub, so I'd make sure the nurse knew right away if I'd seen
    anything. I'd expect her to tell the surgeon, ask for a pause and recount, and get an X-ray if it stays
    missing. When I worked as an OR aide, I once came in to pull the trash early and was stopped, because they
    were short a sponge and it turned up in that bag. So I'd keep everything in the room, put on gloves and
    search the floor and bins where she told me to, without going near the field.
  newGrad: >-
    I'd announce that we're short one sponge and ask the surgeon to pause and look, even though I'd be afraid
    it was my mistake. It happened in my practicum, and after a recount and a search we found it folded in the
    drape pouch. My preceptor pointed out that she'd told the surgeon before she started looking, while the
    wound was still open. I'd copy that. If the closing went on, I'd call my charge nurse, and with no sponge
    found we'd need an X-ray before leaving. I'd only sign for the count I actually had.
  residency: >-
    I'd tell the surgeon and my preceptor that the count's off and ask to hold the closure. We'd recount,
    search the field and the bins, and get an X-ray if it didn't turn up. In a perioperative elective, my
    instructor interrupted me on purpose during a practice count, and I carried on from where I thought I'd
    been. I was off by one. Now I start that item over whenever I'm interrupted. During the residency I'd like
    to be audited on my counts, and to walk through your discrepancy policy before I need it with a surgeon
    waiting.
  experienced: >-
    On a long bowel case, I told the surgeon we were missing a lap and he kept sewing. I said, "I need you to
    stop. If it's in there, this is the easiest it'll ever be to get out." I put the scrub on the field and an
    aide on the trash, recounted, and called for X-ray, telling the desk that we weren't moving until it was
    read. The film showed it behind the liver, and he removed it. I documented it and led the debrief. It had
    been packed during a lunch relief, so we now write every packed sponge on the board.
makeover:
  weak: >-
    I'd count again, because it's usually just a miscount. When I was observing in the OR, one was stuck to
    somebody's shoe. I'd look around and let the surgeon know, and hopefully it would turn up pretty fast so
    that we didn't hold up the next case.
  improved: >-
    When I was observing, a missing sponge turned up on somebody's shoe, but I can't assume that this one
    will. I'd tell the surgeon right away that we're one short, and ask for closing to pause while the wound's
    checked. The scrub and I would recount and search the drapes, floor and trash. If the surgeon kept going,
    I'd get my charge nurse. If we still hadn't found it, I'd ask for an X-ray before the patient left the OR,
    however late that made us. Then I'd document the real count and what we did about it.
rubric:
  - id: announce
    label: Stops the closing
    weight: 0.35
    ten:
      - point: Tell the surgeon clearly that the count is off
        ask: What do you say, and to whom?
      - point: Ask for closing to pause or the wound to be checked
        ask: What do you ask the surgeon to do?
    zero: Searches quietly or accepts the surgeon's word
    fails:
      - Recording the count as correct when it is not
  - id: search
    label: Finds the sponge
    weight: 0.35
    ten:
      - point: Recount or search for the sponge, such as in the drapes, floor or trash
        ask: Where do you look for it?
      - point: Get an X-ray if it is still missing
        ask: What if it doesn't turn up?
    zero: Assumes a miscount and moves on
    fails:
      - Skipping the search for the sponge to stay on schedule
    adds:
      experienced:
        ten:
          - point: Organize the team, such as having the scrub search the field while you search elsewhere
            ask: Who do you have doing what?
  - id: level
    label: Sees it through
    weight: 0.3
    ten:
      - point: Call the charge nurse or go up the chain if the surgeon keeps closing
        ask: What if the surgeon won't stop?
      - point: Document or report the count as it really was
        ask: What goes in the record?
    zero: Gives in to the surgeon or the schedule
