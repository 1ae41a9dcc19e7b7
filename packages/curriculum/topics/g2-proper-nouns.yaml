title: Nomi comuni e propri
order: 1
picture: name-badge
rule: Il nome comune vale per tante persone, animali o cose dello stesso tipo. Il nome proprio dice come si chiama una persona, un animale o un luogo. Il nome proprio comincia con la maiuscola.
example: '«Bambina» è un nome comune. «Sofia» è un nome proprio.'
instructions:
  tap-proper: Tocca il nome proprio.
  tap-two-proper: Tocca i due nomi propri.
  tap-common: Tocca il nome comune.
  tap-missing-capital: Tocca la parola a cui manca la maiuscola.
  tap-two-missing-capitals: 'A due parole manca la maiuscola: toccale.'
hints:
  find-proper: Cerca chi o che cosa ha un nome tutto suo. Il nome proprio vuole la maiuscola.
  find-common: Il nome comune vale per tanti dello stesso tipo. Prova a dirlo con «un» o «una».
  which-kind: 'Chiediti: questo nome vale per tanti, o dice come si chiama uno solo?'
  is-common: Questo nome vale per tanti dello stesso tipo. Non dice come si chiama uno solo.
  is-proper: Questo nome dice come si chiama qualcuno o un luogo preciso.
  first-word: Ogni frase comincia con la maiuscola. Non sempre la prima parola è un nome proprio.
  is-action: Questa parola dice un'azione. Tu cerca un nome.
  needs-capital: Dentro la frase, la maiuscola va ai nomi propri. Guarda che tipo di nome è.
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options: [Marta, nonno, Luca, maestra]
      answer: [Luca, Marta]
      hint: which-kind
      wrongHints: { Luca: is-proper, Marta: is-proper, nonno: is-common, maestra: is-common }
      explanation: Luca e Marta sono nomi propri. «Nonno» e «maestra» sono nomi comuni.
    - id: 102
      type: tapWord
      instruction: tap-proper
      prompt: Oggi Giulia canta.
      options: [Oggi, Giulia, canta]
      answer: Giulia
      hint: find-proper
      wrongHints: { Oggi: first-word, canta: is-action }
      explanation: '«Giulia» dice come si chiama chi canta: è un nome proprio.'
    - id: 103
      type: tapWord
      instruction: tap-proper
      prompt: Il nonno abbraccia Omar.
      options: [Il, nonno, abbraccia, Omar]
      answer: Omar
      hint: find-proper
      wrongHints: { Il: first-word, nonno: is-common, abbraccia: is-action }
      explanation: '«Omar» è il nome proprio di una persona e ha la maiuscola.'
    - id: 104
      type: choice
      instruction: choose-answer
      picture: cook
      prompt: Che nome è «cuoco»?
      say: Che nome è «cuoco»?
      options: [nome comune, nome proprio]
      answer: nome comune
      hint: which-kind
      wrongHints: { nome proprio: is-common }
      explanation: '«Cuoco» vale per tutti i cuochi: è un nome comune.'
    - id: 105
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options: [Elena, zia, dottore, amico]
      answer: [Elena]
      hint: which-kind
      wrongHints: { Elena: is-proper, zia: is-common, amico: is-common, dottore: is-common }
      explanation: Elena è un nome proprio. «Zia», «amico» e «dottore» sono nomi comuni.
    - id: 106
      type: tapWord
      instruction: tap-common
      prompt: Paolo saluta la maestra.
      options: [Paolo, saluta, la, maestra]
      answer: maestra
      hint: find-common
      wrongHints: { Paolo: is-proper, saluta: is-action }
      explanation: '«Maestra» vale per tutte le maestre: è un nome comune.'
    - id: 107
      type: tapWord
      instruction: tap-proper
      prompt: Mia sorella si chiama Nadia.
      options: [Mia, sorella, si, chiama, Nadia]
      answer: Nadia
      hint: find-proper
      wrongHints: { Mia: first-word, sorella: is-common }
      explanation: '«Nadia» dice come si chiama mia sorella: è un nome proprio.'
    - id: 108
      type: choice
      instruction: choose-answer
      picture: boy
      prompt: Che nome è «Matteo»?
      say: Che nome è «Matteo»?
      options: [nome proprio, nome comune]
      answer: nome proprio
      hint: which-kind
      wrongHints: { nome comune: is-proper }
      explanation: '«Matteo» dice come si chiama un bambino: è un nome proprio.'
    - id: 109
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options: [Pietro, bambina, Amir, Lucia]
      answer: [Amir, Lucia, Pietro]
      hint: which-kind
      wrongHints: { Amir: is-proper, Lucia: is-proper, Pietro: is-proper, bambina: is-common }
      explanation: Amir, Lucia e Pietro sono nomi propri. «Bambina» è un nome comune.
    - id: 110
      type: tapWord
      instruction: tap-common
      prompt: Il postino cerca Irene.
      options: [Il, postino, cerca, Irene]
      answer: postino
      hint: find-common
      wrongHints: { cerca: is-action, Irene: is-proper }
      explanation: '«Postino» vale per tutti i postini: è un nome comune.'
    - id: 111
      type: tapWord
      instruction: tap-proper
      prompt: Davide aiuta un compagno.
      options: [Davide, aiuta, un, compagno]
      answer: Davide
      hint: find-proper
      wrongHints: { aiuta: is-action, compagno: is-common }
      explanation: '«Davide» è il nome proprio di una persona. «Compagno» è un nome comune.'
    - id: 112
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options: [pittrice, Fatima, Carlo, fratello]
      answer: [Fatima, Carlo]
      hint: which-kind
      wrongHints: { Fatima: is-proper, Carlo: is-proper, pittrice: is-common, fratello: is-common }
      explanation: Fatima e Carlo sono nomi propri. «Pittrice» e «fratello» sono nomi comuni.
  2:
    - id: 201
      type: tapWord
      instruction: tap-proper
      picture: cat
      prompt: Il gatto Fufi dorme.
      say: Il gatto Fufi dorme.
      options: [Il, gatto, Fufi, dorme]
      answer: Fufi
      hint: find-proper
      wrongHints: { Il: first-word, gatto: is-common, dorme: is-action }
      explanation: '«Fufi» dice come si chiama il gatto: è un nome proprio.'
    - id: 202
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options: [paese, Milano, Roma, città]
      answer: [Roma, Milano]
      hint: which-kind
      wrongHints: { Roma: is-proper, Milano: is-proper, città: is-common, paese: is-common }
      explanation: Roma e Milano sono nomi propri di città. «Città» e «paese» sono nomi comuni.
    - id: 203
      type: tapWord
      instruction: tap-proper
      picture: high-speed-train
      prompt: Questo treno va a Napoli.
      say: Questo treno va a Napoli.
      options: [Questo, treno, va, a, Napoli]
      answer: Napoli
      hint: find-proper
      wrongHints: { Questo: first-word, treno: is-common, va: is-action }
      explanation: '«Napoli» dice come si chiama una città: è un nome proprio.'
    - id: 204
      type: tapWord
      instruction: tap-common
      prompt: Il Tevere è un fiume.
      options: [Il, Tevere, è, un, fiume]
      answer: fiume
      hint: find-common
      wrongHints: { Tevere: is-proper }
      explanation: '«Fiume» vale per tutti i fiumi: è un nome comune.'
    - id: 205
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options: [Fido, criceto, coniglio, cane]
      answer: [Fido]
      hint: which-kind
      wrongHints: { Fido: is-proper, cane: is-common, coniglio: is-common, criceto: is-common }
      explanation: Fido è un nome proprio. «Cane», «coniglio» e «criceto» sono nomi comuni.
    - id: 206
      type: trueFalse
      instruction: true-false
      prompt: '«Italia» è un nome proprio.'
      answer: Vero
      hint: which-kind
      explanation: '«Italia» dice come si chiama un Paese: è un nome proprio.'
    - id: 207
      type: tapWord
      instruction: tap-two-proper
      prompt: Anna visita Venezia con papà.
      options: [Anna, visita, Venezia, con, papà]
      answer: [Anna, Venezia]
      hint: find-proper
      wrongHints: { visita: is-action, papà: is-common }
      explanation: Anna è il nome proprio di una persona. Venezia è il nome proprio di una città.
    - id: 208
      type: tapWord
      instruction: tap-common
      picture: turtle
      prompt: Ugo è la mia tartaruga.
      say: Ugo è la mia tartaruga.
      options: [Ugo, è, la, mia, tartaruga]
      answer: tartaruga
      hint: find-common
      wrongHints: { Ugo: is-proper }
      explanation: '«Tartaruga» è il nome comune. «Ugo» è il suo nome proprio.'
    - id: 209
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options: [Etna, isola, Torino, Sardegna]
      answer: [Sardegna, Etna, Torino]
      hint: which-kind
      wrongHints: { Sardegna: is-proper, Etna: is-proper, Torino: is-proper, isola: is-common }
      explanation: Sardegna, Etna e Torino sono nomi propri di luoghi. «Isola» è un nome comune.
    - id: 210
      type: trueFalse
      instruction: true-false
      picture: mountain
      prompt: 'È un nome proprio: «montagna».'
      say: 'È un nome proprio: «montagna».'
      answer: Falso
      hint: which-kind
      explanation: '«Montagna» vale per tutte le montagne: è un nome comune.'
    - id: 211
      type: tapWord
      instruction: tap-two-proper
      picture: horse
      prompt: Il cavallo Tobia segue Marina.
      say: Il cavallo Tobia segue Marina.
      options: [Il, cavallo, Tobia, segue, Marina]
      answer: [Tobia, Marina]
      hint: find-proper
      wrongHints: { Il: first-word, cavallo: is-common, segue: is-action }
      explanation: Tobia è il nome proprio del cavallo. Marina è il nome proprio di una persona.
    - id: 212
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options: [Europa, piazza, Genova, lago]
      answer: [Genova, Europa]
      hint: which-kind
      wrongHints: { Genova: is-proper, Europa: is-proper, lago: is-common, piazza: is-common }
      explanation: Genova ed Europa sono nomi propri di luoghi. «Lago» e «piazza» sono nomi comuni.
  3:
    - id: 301
      type: tapWord
      instruction: tap-missing-capital
      prompt: Gioco a palla con luca.
      options: [Gioco, a, palla, con, luca]
      answer: luca
      misspelt: [luca]
      hint: find-proper
      wrongHints: { palla: is-common }
      explanation: '«Luca» è un nome proprio di persona: vuole la maiuscola.'
    - id: 302
      type: tapWord
      instruction: tap-missing-capital
      prompt: Gli zii abitano a firenze.
      options: [Gli, zii, abitano, a, firenze]
      answer: firenze
      misspelt: [firenze]
      hint: find-proper
      wrongHints: { zii: is-common, abitano: is-action }
      explanation: '«Firenze» è un nome proprio di città: vuole la maiuscola.'
    - id: 303
      type: gapDrag
      instruction: gap-letter
      prompt: Vado in gita a ___ologna.
      say: Vado in gita a Bologna.
      options: [B, b]
      answer: B
      silentOptions: yes
      hint: needs-capital
      wrongHints: { b: is-proper }
      explanation: '«Bologna» è un nome proprio di città: vuole la B maiuscola.'
    - id: 304
      type: tapWord
      instruction: tap-missing-capital
      prompt: Il coniglio pippo mangia carote.
      options: [Il, coniglio, pippo, mangia, carote]
      answer: pippo
      misspelt: [pippo]
      hint: find-proper
      wrongHints: { coniglio: is-common, mangia: is-action, carote: is-common }
      explanation: '«Pippo» è il nome proprio del coniglio: vuole la maiuscola.'
    - id: 305
      type: gapDrag
      instruction: gap-letter
      prompt: Emma spazzola il suo ___ane.
      say: Emma spazzola il suo cane.
      options: [c, C]
      answer: c
      silentOptions: yes
      hint: needs-capital
      wrongHints: { C: is-common }
      explanation: '«Cane» è un nome comune: si scrive con la minuscola.'
    - id: 306
      type: tapWord
      instruction: tap-missing-capital
      prompt: La maestra francesca legge fiabe.
      options: [La, maestra, francesca, legge, fiabe]
      answer: francesca
      misspelt: [francesca]
      hint: find-proper
      wrongHints: { maestra: is-common, legge: is-action, fiabe: is-common }
      explanation: '«Francesca» è un nome proprio e vuole la maiuscola. «Maestra» è un nome comune.'
    - id: 307
      type: tapWord
      instruction: tap-missing-capital
      prompt: La nave arriva in sicilia.
      options: [La, nave, arriva, in, sicilia]
      answer: sicilia
      misspelt: [sicilia]
      hint: find-proper
      wrongHints: { nave: is-common, arriva: is-action }
      explanation: "«Sicilia» è il nome proprio di un'isola: vuole la maiuscola."
    - id: 308
      type: gapDrag
      instruction: gap-letter
      prompt: Ho un amico di nome ___amir.
      say: Ho un amico di nome Samir.
      options: [S, s]
      answer: S
      silentOptions: yes
      hint: needs-capital
      wrongHints: { s: is-proper }
      explanation: '«Samir» è un nome proprio di persona: vuole la S maiuscola.'
    - id: 309
      type: tapWord
      instruction: tap-two-missing-capitals
      prompt: Oggi martina parte per palermo.
      options: [Oggi, martina, parte, per, palermo]
      answer: [martina, palermo]
      misspelt: [martina, palermo]
      hint: find-proper
      wrongHints: { parte: is-action }
      explanation: '«Martina» e «Palermo» sono nomi propri: vogliono la maiuscola.'
    - id: 310
      type: tapWord
      instruction: tap-missing-capital
      prompt: Il fiume arno attraversa la città.
      options: [Il, fiume, arno, attraversa, la, città]
      answer: arno
      misspelt: [arno]
      hint: find-proper
      wrongHints: { fiume: is-common, attraversa: is-action, città: is-common }
      explanation: '«Arno» è il nome proprio del fiume: vuole la maiuscola.'
    - id: 311
      type: gapDrag
      instruction: gap-letter
      prompt: Leo nuota nel ___are.
      say: Leo nuota nel mare.
      options: [m, M]
      answer: m
      silentOptions: yes
      hint: needs-capital
      wrongHints: { M: is-common }
      explanation: '«Mare» vale per tutti i mari: si scrive con la minuscola.'
    - id: 312
      type: tapWord
      instruction: tap-two-missing-capitals
      prompt: Invito giacomo e alessia alla festa.
      options: [Invito, giacomo, e, alessia, alla, festa]
      answer: [giacomo, alessia]
      misspelt: [giacomo, alessia]
      hint: find-proper
      wrongHints: { festa: is-common }
      explanation: '«Giacomo» e «Alessia» sono nomi propri di persona: vogliono la maiuscola.'
