# One worked example for each item type. Lapis plays it before a child's first item of that type.
hints:
  look: Guarda la figura e di' il suo nome.
items:
  - id: 101
    type: choice
    instruction: choose-word
    picture: sun
    say: Sole.
    options: [MELA, SOLE]
    pictures: { MELA: red-apple, SOLE: sun }
    answer: SOLE
    hint: look
    explanation: QUESTO È IL SOLE.
  - id: 102
    type: trueFalse
    instruction: true-false
    picture: cat
    prompt: È UN GATTO.
    say: È un gatto.
    answer: Vero
    hint: look
    explanation: QUESTO È UN GATTO.
  - id: 103
    type: tapWord
    instruction: tap-animal
    picture: fox
    prompt: ECCO UNA VOLPE.
    say: Ecco una volpe.
    options: [ECCO, UNA, VOLPE]
    answer: VOLPE
    hint: look
    explanation: LA VOLPE È UN ANIMALE.
  - id: 104
    type: gapDrag
    instruction: gap-word
    picture: balloon
    prompt: ECCO UN ___
    say: Ecco un palloncino.
    options: [TOPO, PALLONCINO]
    answer: PALLONCINO
    hint: look
    explanation: QUESTO È UN PALLONCINO.
  - id: 105
    type: syllable
    instruction: order-syllables
    picture: hut
    say: Capanna.
    options: [NA, CA, PAN]
    answer: [CA, PAN, NA]
    hint: look
    explanation: 'CAPANNA HA TRE SILLABE: CA-PAN-NA.'
  - id: 106
    type: sort
    instruction: sort-words
    prompt: FRUTTA O GIOCHI?
    groups: [FRUTTA, GIOCHI]
    options: [PERA, DADO, UVA, PALLA]
    pictures: { PERA: pear, DADO: game-die, UVA: grapes, PALLA: soccer-ball }
    answer: [PERA, UVA]
    hint: look
    explanation: PERA E UVA SONO FRUTTA. DADO E PALLA SONO GIOCHI.
