title: Il verbo essere
order: 6
picture: mirror
rule: Il verbo essere dice chi sei, come sei o dove sei. Io sono, tu sei, lui o lei è, noi siamo, voi siete, loro sono. «È» con l'accento è il verbo, «e» senza accento unisce.
example: Io sono Ada. Il mio gatto è bianco e nero.
instructions:
  choose-person: Tocca la persona che va con il verbo.
  tap-essere: Tocca il verbo essere.
hints:
  who: Guarda di chi parla la frase. Il verbo essere cambia con la persona.
  sono: "«Io» e «loro» vanno con «sono». Persona e verbo devono andare d'accordo."
  sei: "«Tu» va con «sei». Persona e verbo devono andare d'accordo."
  third-person: "«È» con l'accento è un verbo: va con «lui», «lei» o una cosa sola. Serve qui?"
  siamo: '«Noi» va con «siamo»: vuol dire io e altri. Di chi parla la frase?'
  siete: '«Voi» va con «siete»: vuol dire tu e altri. Di chi parla la frase?'
  two-people: Qui le persone sono due. Insieme sono «noi», «voi» o «loro»?
  try-era: Prova a dire la frase con «era». Dove «era» funziona, ci va il verbo essere.
  is-verb: "«È» con l'accento è un verbo. Prova a dire «era» al suo posto: la frase funziona?"
  joins: '«E» senza accento unisce, come in «pane e burro». Non è un verbo.'
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-word
      prompt: Io ___ in giardino.
      options: [sono, sei, è]
      answer: sono
      hint: who
      wrongHints: { sei: sei, è: third-person }
      explanation: 'Con «io» si dice «sono»: io sono in giardino.'
    - id: 102
      type: gapDrag
      instruction: gap-word
      prompt: Tu ___ in cucina.
      options: [sei, è, sono]
      answer: sei
      hint: who
      wrongHints: { sono: sono, è: third-person }
      explanation: 'Con «tu» si dice «sei»: tu sei in cucina.'
    - id: 103
      type: gapDrag
      instruction: gap-word
      picture: woman-teacher
      prompt: Lei ___ la maestra.
      say: Lei ___ la maestra.
      options: [sei, è, sono]
      answer: è
      hint: who
      wrongHints: { sei: sei, sono: sono }
      explanation: 'Con «lei» si dice «è»: lei è la maestra.'
    - id: 104
      type: choice
      instruction: choose-person
      prompt: '___ sei gentile.'
      options: [Io, Tu, Lui]
      answer: Tu
      hint: who
      wrongHints: { Io: sono, Lui: third-person }
      explanation: '«Sei» va con «tu»: tu sei gentile.'
    - id: 105
      type: gapDrag
      instruction: gap-word
      prompt: Oggi io ___ felice.
      options: [è, sei, sono]
      answer: sono
      hint: who
      wrongHints: { è: third-person, sei: sei }
      explanation: 'Con «io» si dice «sono»: io sono felice.'
    - id: 106
      type: gapDrag
      instruction: gap-word
      picture: man-cook
      prompt: Lui ___ un cuoco.
      say: Lui ___ un cuoco.
      options: [è, sono, sei]
      answer: è
      hint: who
      wrongHints: { sono: sono, sei: sei }
      explanation: 'Con «lui» si dice «è»: lui è un cuoco.'
    - id: 107
      type: choice
      instruction: choose-person
      picture: house
      prompt: '___ sono a casa.'
      say: '___ sono a casa.'
      options: [Tu, Io, Lei]
      answer: Io
      hint: who
      wrongHints: { Tu: sei, Lei: third-person }
      explanation: '«Sono» va con «io»: io sono a casa.'
    - id: 108
      type: gapDrag
      instruction: gap-word
      picture: bicycle
      prompt: Tu ___ in bicicletta.
      say: Tu ___ in bicicletta.
      options: [sono, è, sei]
      answer: sei
      hint: who
      wrongHints: { è: third-person, sono: sono }
      explanation: 'Con «tu» si dice «sei»: tu sei in bicicletta.'
    - id: 109
      type: gapDrag
      instruction: gap-word
      picture: cat
      prompt: Il gatto ___ sul letto.
      say: Il gatto ___ sul letto.
      options: [sei, è, sono]
      answer: è
      hint: who
      wrongHints: { sei: sei, sono: sono }
      explanation: 'Il gatto è uno solo, come «lui»: il gatto è sul letto.'
    - id: 110
      type: choice
      instruction: choose-person
      prompt: '___ è mia cugina.'
      options: [Io, Tu, Lei]
      answer: Lei
      hint: who
      wrongHints: { Io: sono, Tu: sei }
      explanation: '«È» va con «lei»: lei è mia cugina.'
    - id: 111
      type: gapDrag
      instruction: gap-word
      prompt: Ciao, io ___ Karim.
      options: [sono, è, sei]
      answer: sono
      hint: who
      wrongHints: { sei: sei, è: third-person }
      explanation: 'Con «io» si dice «sono»: io sono Karim.'
    - id: 112
      type: gapDrag
      instruction: gap-word
      prompt: E tu, dove ___?
      options: [è, sono, sei]
      answer: sei
      hint: who
      wrongHints: { sono: sono, è: third-person }
      explanation: 'Con «tu» si dice «sei», anche nelle domande: tu dove sei?'
  2:
    - id: 201
      type: gapDrag
      instruction: gap-word
      prompt: Noi ___ in palestra.
      options: [sono, siete, siamo]
      answer: siamo
      hint: who
      wrongHints: { siete: siete, sono: sono }
      explanation: 'Con «noi» si dice «siamo»: noi siamo in palestra.'
    - id: 202
      type: gapDrag
      instruction: gap-word
      prompt: Voi ___ pronti?
      options: [sei, siamo, siete]
      answer: siete
      hint: who
      wrongHints: { siamo: siamo, sei: sei }
      explanation: 'Con «voi» si dice «siete»: voi siete pronti?'
    - id: 203
      type: gapDrag
      instruction: gap-word
      prompt: Loro ___ i miei nonni.
      options: [siete, sono, è]
      answer: sono
      hint: who
      wrongHints: { siete: siete, è: third-person }
      explanation: 'Con «loro» si dice «sono»: loro sono i miei nonni.'
    - id: 204
      type: choice
      instruction: choose-person
      picture: locomotive
      prompt: '___ siamo sul treno.'
      say: '___ siamo sul treno.'
      options: [Loro, Noi, Tu, Voi]
      answer: Noi
      hint: who
      wrongHints: { Voi: siete, Loro: sono, Tu: sei }
      explanation: '«Siamo» va con «noi»: noi siamo sul treno.'
    - id: 205
      type: gapDrag
      instruction: gap-word
      picture: pear x3
      prompt: Le pere ___ mature.
      say: Le pere ___ mature.
      options: [è, siete, sono]
      answer: sono
      hint: who
      wrongHints: { è: third-person, siete: siete }
      explanation: 'Le pere sono tante, come «loro»: le pere sono mature.'
    - id: 206
      type: gapDrag
      instruction: gap-word
      prompt: Io e Marta ___ vicini.
      options: [siamo, è, siete, sono]
      answer: siamo
      hint: who
      wrongHints: { sono: two-people, siete: siete, è: two-people }
      explanation: '«Io e Marta» vuol dire «noi»: noi siamo vicini.'
    - id: 207
      type: choice
      instruction: choose-person
      prompt: '___ siete in fila.'
      options: [Voi, Tu, Loro, Noi]
      answer: Voi
      hint: who
      wrongHints: { Noi: siamo, Tu: sei, Loro: sono }
      explanation: '«Siete» va con «voi»: voi siete in fila.'
    - id: 208
      type: gapDrag
      instruction: gap-word
      picture: full-moon
      prompt: La luna ___ piena.
      say: La luna ___ piena.
      options: [sono, sei, è]
      answer: è
      hint: who
      wrongHints: { sono: sono, sei: sei }
      explanation: 'La luna è una sola, come «lei»: la luna è piena.'
    - id: 209
      type: gapDrag
      instruction: gap-word
      prompt: Tu e Ivan ___ fratelli.
      options: [siamo, sei, siete]
      answer: siete
      hint: who
      wrongHints: { sei: two-people, siamo: siamo }
      explanation: '«Tu e Ivan» vuol dire «voi»: voi siete fratelli.'
    - id: 210
      type: choice
      instruction: choose-person
      picture: beach-with-umbrella
      prompt: '___ sono al mare.'
      say: '___ sono al mare.'
      options: [Loro, Lui, Voi, Noi]
      answer: Loro
      hint: who
      wrongHints: { Noi: siamo, Voi: siete, Lui: third-person }
      explanation: '«Sono» va con «loro»: loro sono al mare.'
    - id: 211
      type: gapDrag
      instruction: gap-word
      prompt: Oggi tu ___ a scuola.
      options: [sono, è, sei, siete]
      answer: sei
      hint: who
      wrongHints: { siete: siete, è: third-person, sono: sono }
      explanation: 'Con «tu» si dice «sei»: tu sei a scuola.'
    - id: 212
      type: gapDrag
      instruction: gap-word
      prompt: Ada e Mei ___ amiche.
      options: [sei, sono, è]
      answer: sono
      hint: who
      wrongHints: { è: third-person, sei: sei }
      explanation: '«Ada e Mei» vuol dire «loro»: loro sono amiche.'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      picture: steaming-bowl
      prompt: La minestra ___ calda.
      say: La minestra ___ calda.
      options: [è, e]
      answer: è
      hint: try-era
      wrongHints: { e: joins }
      explanation: "«È» dice com'è la minestra: è il verbo essere e vuole l'accento."
    - id: 302
      type: gapDrag
      instruction: gap-word
      picture: cheese-wedge
      prompt: Mangio pane ___ formaggio.
      say: Mangio pane ___ formaggio.
      options: [è, e]
      answer: e
      hint: try-era
      wrongHints: { è: is-verb }
      explanation: "«E» unisce «pane» e «formaggio»: non vuole l'accento."
    - id: 303
      type: tapWord
      instruction: tap-essere
      picture: panda
      prompt: Il panda è bianco e nero.
      say: Il panda è bianco e nero.
      options: [Il, panda, è, bianco, e, nero]
      answer: è
      hint: try-era
      wrongHints: { e: joins }
      explanation: "«È» con l'accento è il verbo. «E» senza accento unisce «bianco» e «nero»."
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: Luca ___ Sara giocano insieme.
      options: [e, è]
      answer: e
      hint: try-era
      wrongHints: { è: is-verb }
      explanation: "«E» unisce «Luca» e «Sara»: non vuole l'accento."
    - id: 305
      type: gapDrag
      instruction: gap-word
      picture: closed-book
      prompt: Il libro ___ nello zaino.
      say: Il libro ___ nello zaino.
      options: [è, e]
      answer: è
      hint: try-era
      wrongHints: { e: joins }
      explanation: "«È» dice dov'è il libro: è il verbo essere e vuole l'accento."
    - id: 306
      type: tapWord
      instruction: tap-essere
      prompt: Nina ride e Leo è contento.
      options: [Nina, ride, e, Leo, è, contento]
      answer: è
      hint: try-era
      wrongHints: { e: joins }
      explanation: "Si può dire «Leo era contento»: «è» con l'accento è il verbo."
    - id: 307
      type: gapDrag
      instruction: gap-word
      picture: dog
      prompt: Il cane corre ___ salta.
      say: Il cane corre ___ salta.
      options: [e, è]
      answer: e
      hint: try-era
      wrongHints: { è: is-verb }
      explanation: "«E» unisce due azioni, «corre» e «salta»: non vuole l'accento."
    - id: 308
      type: gapDrag
      instruction: gap-words
      picture: peach
      prompt: La pesca ___ dolce ___ succosa.
      say: La pesca ___ dolce ___ succosa.
      options: [è, e]
      answer: [è, e]
      hint: try-era
      explanation: Prima «è» dice com'è la pesca. Poi «e» unisce «dolce» e «succosa».
    - id: 309
      type: gapDrag
      instruction: gap-word
      prompt: Chi ___ la tua maestra?
      options: [è, e]
      answer: è
      hint: try-era
      wrongHints: { e: joins }
      explanation: 'Si può dire «chi era la tua maestra»: serve «è», il verbo essere.'
    - id: 310
      type: tapWord
      instruction: tap-essere
      prompt: Il cielo è azzurro e sereno.
      options: [Il, cielo, è, azzurro, e, sereno]
      answer: è
      hint: try-era
      wrongHints: { e: joins }
      explanation: "Si può dire «il cielo era azzurro»: «è» con l'accento è il verbo."
    - id: 311
      type: gapDrag
      instruction: gap-word
      prompt: Prendo la gomma ___ la matita.
      options: [è, e]
      answer: e
      hint: try-era
      wrongHints: { è: is-verb }
      explanation: "«E» unisce «la gomma» e «la matita»: non vuole l'accento."
    - id: 312
      type: gapDrag
      instruction: gap-words
      prompt: 'Rido ___ salto: oggi ___ festa!'
      options: [è, e]
      answer: [e, è]
      hint: try-era
      explanation: Prima «e» unisce «rido» e «salto». Poi in «oggi è festa» c'è il verbo essere.
