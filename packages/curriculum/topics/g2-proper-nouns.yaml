title: Nomi comuni e propri
order: 1
picture: name-badge
restsOn: [g1-nouns, g1-alphabet]
rule: Il nome comune vale per tante persone, animali o cose dello stesso tipo. Il nome proprio dice come si chiama una persona, un animale o un luogo. Il nome proprio comincia con la maiuscola.
instructions:
  tap-proper: Tocca il nome proprio.
  tap-two-proper: Tocca i due nomi propri.
  tap-common: Tocca il nome comune.
  tap-missing-capital: Tocca la parola a cui manca la maiuscola.
  tap-two-missing-capitals: 'A due parole manca la maiuscola: toccale.'
hints:
  find-proper: Il nome proprio dice come si chiama qualcuno o un luogo. Vuole la maiuscola.
  find-common: Il nome comune vale per tanti dello stesso tipo. Prova a dirlo con «un» o «una».
  which-kind: 'Chiediti: questo nome vale per tanti, o dice come si chiama uno solo?'
  is-common: Questo nome vale per tanti dello stesso tipo. Non dice come si chiama uno solo.
  is-proper: Questo nome dice come si chiama qualcuno o un luogo preciso.
  first-word: Ogni frase comincia con la maiuscola. Non sempre la prima parola è un nome proprio.
  is-action: Questa parola dice un'azione. Tu cerca un nome.
  needs-capital: Dentro la frase, la maiuscola va ai nomi propri. Guarda che tipo di nome è.
  not-noun: 'Questa parolina non è un nome. I nomi indicano persone, animali, cose o luoghi.'
  has-capital: 'Questa parola ha già la maiuscola. Cerca un nome proprio scritto con la minuscola.'
  names-one: 'Un nome proprio dice come si chiama una persona, un animale o un luogo preciso.'
  small-for: 'La minuscola va ai nomi comuni. Ma questo nome vale per tanti dello stesso tipo?'
  capital-for: 'La maiuscola va ai nomi propri. Ma questo nome dice come si chiama uno solo?'
lessons:
  1:
    schema:
      - picture: busts-in-silhouette
        term: Nome comune
        test: Vale per tante persone? Vuole la minuscola.
        example: La <cugina:nome> ride.
      - picture: name-badge
        term: Nome proprio
        test: Dice come si chiama qualcuno? Vuole la maiuscola.
        example: Rido con <Sofia:nome>.
      - picture: warning
        term: La prima parola
        test: Ha sempre la maiuscola, anche se non è un nome.
        example: <Ora> Sofia ride.
    steps:
      - lapis: Qui ci sono due nomi. Qual è il nome proprio?
        show: Il <pilota:nome> saluta <Bruno:nome>.
        picture: pilot
      - lapis: I piloti sono tanti, e «pilota» vale per tutti. È un nome comune.
        show: "un <pilota>,\ntanti piloti"
        picture: pilot x3
        silent: yes
      - lapis: «Bruno» dice come si chiama uno solo. È un nome proprio, con la maiuscola!
        show: Si chiama <B>runo.
        picture: boy
        silent: yes
    practice:
      lapis: 'Ora prova tu. La cuoca si chiama Lisa: tocca «Lisa».'
      type: tapWord
      prompt: Adesso la cuoca Lisa assaggia.
      options: [Adesso, la, cuoca, Lisa, assaggia]
      answer: Lisa
      explanation: '«Lisa» dice come si chiama la cuoca: è un nome proprio.'
      signs: { Lisa: nome }
  2:
    schema:
      - picture: busts-in-silhouette
        term: Nome comune
        test: Vale per tanti animali o luoghi dello stesso tipo?
        example: Un <pesce:nome>, un <mare:nome>.
      - picture: paw-prints
        term: Nome proprio di animale
        test: Dice come si chiama un animale? Ha la maiuscola.
        example: Il pesce <Bolla:nome> nuota.
      - picture: round-pushpin
        term: Nome proprio di luogo
        test: Dice come si chiama un luogo? Ha la maiuscola.
        example: Abito a <Bari:nome>.
    steps:
      - lapis: Anche i luoghi hanno un nome tutto loro. Lo cerco in questa frase.
        show: Vedo il vulcano Vesuvio.
        picture: volcano
      - lapis: 'Di vulcani ce ne sono tanti: «vulcano» è un nome comune.'
        show: Vedo il <vulcano:nome> Vesuvio.
        picture: volcano x3
        silent: yes
      - lapis: Come si chiama proprio questo? Vesuvio! È il nome proprio, con la maiuscola.
        show: Vedo il vulcano <Vesuvio:nome>.
        picture: volcano
        silent: yes
    practice:
      lapis: Ora prova tu. Come si chiama la capra? Tocca «Nina».
      type: tapWord
      picture: goat
      prompt: La capra Nina salta.
      say: La capra Nina salta.
      options: [La, capra, Nina, salta]
      answer: Nina
      explanation: '«Nina» dice come si chiama la capra: è un nome proprio.'
      signs: { Nina: nome }
  3:
    schema:
      - picture: name-badge
        term: Lettera maiuscola
        test: Dice come si chiama una persona, un animale, un luogo?
        example: Vado a <P>isa con <A>da.
      - picture: busts-in-silhouette
        term: Lettera minuscola
        test: È un nome comune, che vale per tanti?
        example: Vado al <p>arco con il <n>onno.
    steps:
      - lapis: Qui manca una maiuscola. Controllo i nomi, uno alla volta.
        show: Il <nonno> saluta <marco>.
      - lapis: '«Nonno» vale per tutti i nonni. È un nome comune: resta con la minuscola.'
        show: Il <n>onno saluta marco.
        silent: yes
      - lapis: '«Marco» dice come si chiama un bambino. È un nome proprio: metto la maiuscola!'
        show: Il nonno saluta <M>arco.
        silent: yes
    practice:
      lapis: 'Ora prova tu. Torino è il nome proprio di una città: toccalo.'
      type: tapWord
      prompt: Il treno ferma a torino.
      options: [Il, treno, ferma, a, torino]
      answer: torino
      misspelt: [torino]
      explanation: '«Torino» è un nome proprio di città: vuole la maiuscola.'
      signs: { torino: nome }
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
      clue: «Nonno» vale per tutti i nonni. E «Marta»?
      clueMarks: [nonno, Marta]
      explanation: «Luca» e «Marta» dicono come si chiama qualcuno. «Nonno» e «maestra» valgono per tanti.
      signs: { Marta: nome, nonno: nome }
    - id: 102
      type: tapWord
      instruction: tap-proper
      prompt: Oggi Giulia canta.
      options: [Oggi, Giulia, canta]
      answer: Giulia
      hint: names-one
      wrongHints: { Oggi: first-word, canta: is-action }
      clue: «Oggi» dice quando. Come si chiama chi canta?
      clueMarks: [Oggi, canta]
      explanation: '«Giulia» dice come si chiama chi canta: è un nome proprio.'
      signs: { Giulia: nome }
    - id: 103
      type: tapWord
      instruction: tap-proper
      prompt: Il nonno abbraccia Omar.
      options: [Il, nonno, abbraccia, Omar]
      answer: Omar
      hint: names-one
      wrongHints: { Il: first-word, nonno: is-common, abbraccia: is-action }
      clue: 'Il nonno abbraccia qualcuno: come si chiama?'
      clueMarks: [abbraccia]
      explanation: '«Omar» dice come si chiama una persona: è un nome proprio.'
      signs: { Omar: nome, nonno: nome }
    - id: 104
      type: choice
      instruction: choose-answer
      picture: cook
      prompt: Che nome è «cuoco»?
      say: Che nome è «cuoco»?
      look: [cuoco]
      options: [nome comune, nome proprio]
      answer: nome comune
      hint: which-kind
      wrongHints: { nome proprio: names-one }
      clue: Ugo è un cuoco. Anche Leo può essere un cuoco?
      explanation: '«Cuoco» vale per tutti i cuochi: è un nome comune.'
      signs: { cuoco: nome }
    - id: 105
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options: [Elena, zia, dottore, amico]
      answer: [Elena]
      hint: which-kind
      clue: «Zia» vale per tutte le zie. Ed «Elena»?
      clueMarks: [zia, Elena]
      explanation: «Elena» dice come si chiama una persona. «Zia», «amico» e «dottore» valgono per tanti.
      signs: { Elena: nome, zia: nome }
    - id: 106
      type: tapWord
      instruction: tap-common
      prompt: Paolo saluta la maestra.
      options: [Paolo, saluta, la, maestra]
      answer: maestra
      hint: find-common
      wrongHints: { Paolo: is-proper, saluta: is-action, la: not-noun }
      clue: «Paolo» è un nome proprio. Quale nome vale per tante persone?
      clueMarks: [Paolo]
      explanation: '«Maestra» vale per tutte le maestre: è un nome comune.'
      signs: { Paolo: nome, maestra: nome }
    - id: 107
      type: tapWord
      instruction: tap-proper
      prompt: Mia sorella si chiama Nadia.
      options: [Mia, sorella, si, chiama, Nadia]
      answer: Nadia
      hint: names-one
      wrongHints: { Mia: first-word, sorella: is-common, si: not-noun, chiama: is-action }
      clue: «Sorella» vale per tutte le sorelle. Come si chiama la mia?
      clueMarks: [si chiama]
      explanation: '«Nadia» dice come si chiama mia sorella: è un nome proprio.'
      signs: { Nadia: nome, sorella: nome }
    - id: 108
      type: choice
      instruction: choose-answer
      picture: boy
      prompt: Che nome è «Matteo»?
      say: Che nome è «Matteo»?
      look: [Matteo]
      options: [nome proprio, nome comune]
      answer: nome proprio
      hint: which-kind
      clue: 'I bambini sono tanti. Si chiamano tutti «Matteo»?'
      explanation: '«Matteo» dice come si chiama un bambino: è un nome proprio.'
      signs: { Matteo: nome }
    - id: 109
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options: [Pietro, bambina, Amir, Lucia]
      answer: [Amir, Lucia, Pietro]
      hint: which-kind
      clue: «Bambina» vale per tutte le bambine. E «Lucia»?
      clueMarks: [bambina, Lucia]
      explanation: «Bambina» vale per tutte le bambine. Gli altri tre nomi dicono come si chiama qualcuno.
      signs: { Lucia: nome, bambina: nome }
    - id: 110
      type: tapWord
      instruction: tap-common
      prompt: Il postino cerca Irene.
      options: [Il, postino, cerca, Irene]
      answer: postino
      hint: find-common
      wrongHints: { cerca: is-action, Irene: is-proper, Il: not-noun }
      clue: «Irene» è un nome proprio. Quale nome vale per tanti?
      clueMarks: [Irene]
      explanation: '«Postino» vale per tutti i postini: è un nome comune.'
      signs: { postino: nome, Irene: nome }
    - id: 111
      type: tapWord
      instruction: tap-proper
      prompt: Davide aiuta un compagno.
      options: [Davide, aiuta, un, compagno]
      answer: Davide
      hint: names-one
      wrongHints: { aiuta: is-action, compagno: is-common, un: not-noun }
      clue: «Compagno» vale per tanti. Come si chiama chi aiuta?
      clueMarks: [compagno, aiuta]
      explanation: '«Davide» dice come si chiama chi aiuta: è un nome proprio.'
      signs: { Davide: nome, compagno: nome }
    - id: 112
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options: [pittrice, Fatima, Carlo, fratello]
      answer: [Fatima, Carlo]
      hint: which-kind
      clue: «Fratello» vale per tutti i fratelli. E «Carlo»?
      clueMarks: [fratello, Carlo]
      explanation: «Fatima» e «Carlo» dicono come si chiama qualcuno. Gli altri due nomi valgono per tanti.
      signs: { Carlo: nome, fratello: nome }
  2:
    - id: 201
      type: tapWord
      instruction: tap-proper
      picture: cat
      prompt: Il gatto Fufi dorme.
      say: Il gatto Fufi dorme.
      options: [Il, gatto, Fufi, dorme]
      answer: Fufi
      hint: names-one
      wrongHints: { Il: first-word, gatto: is-common, dorme: is-action }
      clue: I gatti sono tanti. Come si chiama questo?
      clueMarks: [gatto]
      explanation: '«Fufi» dice come si chiama il gatto: è un nome proprio.'
      signs: { gatto: nome, Fufi: nome }
    - id: 202
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options: [PAESE, MILANO, ROMA, CITTÀ]
      answer: [ROMA, MILANO]
      hint: which-kind
      clue: «Città» vale per tutte le città. E «Roma»?
      clueMarks: [CITTÀ, ROMA]
      explanation: «Roma» e «Milano» dicono come si chiamano due città. «Città» e «paese» valgono per tanti.
      signs: { ROMA: nome, CITTÀ: nome }
    - id: 203
      type: tapWord
      instruction: tap-proper
      picture: high-speed-train
      prompt: Questo treno va a Napoli.
      say: Questo treno va a Napoli.
      options: [Questo, treno, va, a, Napoli]
      answer: Napoli
      hint: names-one
      wrongHints: { Questo: first-word, treno: is-common, va: is-action, a: not-noun }
      clue: Come si chiama la città dove va il treno?
      clueMarks: [va a]
      explanation: '«Napoli» dice come si chiama una città: è un nome proprio.'
      signs: { treno: nome, Napoli: nome }
    - id: 204
      type: tapWord
      instruction: tap-common
      prompt: Il Tevere è un fiume.
      options: [Il, Tevere, è, un, fiume]
      answer: fiume
      hint: find-common
      wrongHints: { Tevere: is-proper, Il: not-noun, è: not-noun, un: not-noun }
      clue: Il Tevere è uno solo. Quale nome vale per tanti?
      clueMarks: [Tevere]
      explanation: '«Fiume» vale per tutti i fiumi: è un nome comune.'
      signs: { Tevere: nome, fiume: nome }
    - id: 205
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options:
        - FIDO
        - CRICETO
        - CONIGLIO
        - CANE
      answer:
        - FIDO
      hint: which-kind
      clue: «Cane» vale per tutti i cani. E «Fido»?
      clueMarks:
        - CANE
        - FIDO
      explanation: «Fido» è il nome di un solo animale. «Cane», «coniglio» e «criceto» valgono per tanti.
      signs:
        FIDO: nome
    - id: 206
      type: trueFalse
      instruction: true-false
      prompt: '«Italia» è un nome proprio.'
      look: [Italia]
      answer: Vero
      hint: which-kind
      clue: Le nazioni sono tante. Quante si chiamano Italia?
      explanation: '«Italia» dice come si chiama una nazione: è un nome proprio.'
      signs: { Italia: nome }
    - id: 207
      type: tapWord
      instruction: tap-two-proper
      prompt: Domani Anna visita Venezia.
      options:
        - Domani
        - Anna
        - visita
        - Venezia
      answer: [Anna, Venezia]
      hint: names-one
      wrongHints:
        Domani: first-word
        visita: is-action
      clue: «Domani» dice quando. Come si chiama la persona? E la città?
      clueMarks:
        - Domani
      explanation: Anna è il nome proprio di una persona. Venezia è il nome proprio di una città.
      signs: { Anna: nome, Venezia: nome }
    - id: 208
      type: tapWord
      instruction: tap-common
      prompt: Ugo è la mia tartaruga.
      options: [Ugo, è, la, mia, tartaruga]
      answer: tartaruga
      hint: find-common
      wrongHints: { Ugo: is-proper, è: not-noun, la: not-noun, mia: not-noun }
      clue: Si chiama Ugo. Ma che tipo di animale è?
      clueMarks: [Ugo]
      explanation: '«Tartaruga» vale per tutte le tartarughe: è un nome comune.'
      signs: { Ugo: nome, tartaruga: nome }
    - id: 209
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options: [ETNA, ISOLA, TORINO, SARDEGNA]
      answer: [SARDEGNA, ETNA, TORINO]
      hint: which-kind
      clue: Le isole sono tante. Quante si chiamano Sardegna?
      clueMarks: [ISOLA, SARDEGNA]
      explanation: «Isola» vale per tutte le isole. Gli altri tre nomi dicono come si chiama un luogo.
      signs: { SARDEGNA: nome, ISOLA: nome }
    - id: 210
      type: trueFalse
      instruction: true-false
      picture: mountain
      prompt: La parola «montagna» è un nome proprio.
      say: La parola «montagna» è un nome proprio.
      look: [montagna]
      answer: Falso
      hint: which-kind
      clue: Il Cervino è una montagna. Ce ne sono altre?
      explanation: '«Montagna» vale per tutte le montagne: è un nome comune.'
      signs: { montagna: nome }
    - id: 211
      type: tapWord
      instruction: tap-two-proper
      picture: horse
      prompt: Il cavallo Tobia segue Marina.
      say: Il cavallo Tobia segue Marina.
      options: [Il, cavallo, Tobia, segue, Marina]
      answer: [Tobia, Marina]
      hint: names-one
      wrongHints: { Il: first-word, cavallo: is-common, segue: is-action }
      clue: 'Come si chiama il cavallo? E la persona che lui segue?'
      clueMarks: [cavallo, segue]
      explanation: Tobia è il nome proprio del cavallo. Marina è il nome proprio di una persona.
      signs: { Tobia: nome, Marina: nome }
    - id: 212
      type: sort
      instruction: sort-words
      prompt: Nome proprio o nome comune?
      groups: [Nome proprio, Nome comune]
      options: [EUROPA, PIAZZA, GENOVA, LAGO]
      answer: [GENOVA, EUROPA]
      hint: which-kind
      clue: «Lago» vale per tutti i laghi. E «Genova»?
      clueMarks: [LAGO, GENOVA]
      explanation: «Genova» ed «Europa» dicono come si chiama un luogo. «Lago» e «piazza» valgono per tanti.
      signs: { GENOVA: nome, LAGO: nome }
  3:
    - id: 301
      type: tapWord
      instruction: tap-missing-capital
      prompt: Gioco a palla con luca.
      options: [Gioco, a, palla, con, luca]
      answer: luca
      misspelt: [luca]
      hint: find-proper
      wrongHints: { palla: is-common, a: not-noun, con: not-noun, Gioco: has-capital }
      clue: «Palla» è un nome comune. Come si chiama chi gioca con me?
      clueMarks: [palla]
      explanation: '«Luca» è un nome proprio di persona: vuole la maiuscola.'
      signs: { luca: nome }
    - id: 302
      type: tapWord
      instruction: tap-missing-capital
      prompt: Gli zii abitano a firenze.
      options: [Gli, zii, abitano, a, firenze]
      answer: firenze
      misspelt: [firenze]
      hint: find-proper
      wrongHints: { zii: is-common, abitano: is-action, a: not-noun, Gli: has-capital }
      clue: «Zii» vale per tanti. Come si chiama la loro città?
      clueMarks: [zii]
      explanation: '«Firenze» è un nome proprio di città: vuole la maiuscola.'
      signs: { firenze: nome }
    - id: 303
      type: gapDrag
      instruction: gap-letter
      prompt: Vado in gita a ___ologna.
      say: Vado in gita a Bologna.
      options: [B, b]
      answer: B
      silentOptions: yes
      hint: needs-capital
      wrongHints: { b: small-for }
      clue: Le città sono tante. Quante si chiamano così?
      clueMarks: [___ologna]
      explanation: '«Bologna» è un nome proprio di città: vuole la B maiuscola.'
      signs: { Bologna: nome }
    - id: 304
      type: tapWord
      instruction: tap-missing-capital
      prompt: Il coniglio pippo mangia carote.
      options: [Il, coniglio, pippo, mangia, carote]
      answer: pippo
      misspelt: [pippo]
      hint: find-proper
      wrongHints: { coniglio: is-common, mangia: is-action, carote: is-common, Il: has-capital }
      clue: I conigli sono tanti. Come si chiama questo?
      clueMarks: [coniglio]
      explanation: '«Pippo» è il nome proprio del coniglio: vuole la maiuscola.'
      signs: { pippo: nome }
    - id: 305
      type: gapDrag
      instruction: gap-letter
      prompt: Emma spazzola il suo ___ane.
      say: Emma spazzola il suo cane.
      options: [c, C]
      answer: c
      silentOptions: yes
      hint: needs-capital
      wrongHints: { C: capital-for }
      clue: 'La frase dice che animale è, oppure come si chiama?'
      clueMarks: [___ane]
      explanation: '«Cane» è un nome comune: si scrive con la minuscola.'
      signs: { cane: nome }
    - id: 306
      type: tapWord
      instruction: tap-missing-capital
      prompt: La maestra francesca legge fiabe.
      options: [La, maestra, francesca, legge, fiabe]
      answer: francesca
      misspelt: [francesca]
      hint: find-proper
      wrongHints: { maestra: is-common, legge: is-action, fiabe: is-common, La: has-capital }
      clue: Le maestre sono tante. Come si chiama questa?
      clueMarks: [maestra]
      explanation: '«Francesca» è un nome proprio e vuole la maiuscola. «Maestra» è un nome comune.'
      signs: { francesca: nome }
    - id: 307
      type: tapWord
      instruction: tap-missing-capital
      prompt: La nave arriva in sicilia.
      options: [La, nave, arriva, in, sicilia]
      answer: sicilia
      misspelt: [sicilia]
      hint: find-proper
      wrongHints: { nave: is-common, arriva: is-action, in: not-noun, La: has-capital }
      clue: «Nave» è un nome comune. Come si chiama l'isola dove arriva?
      clueMarks: [nave]
      explanation: "«Sicilia» è il nome proprio di un'isola: vuole la maiuscola."
      signs: { sicilia: nome }
    - id: 308
      type: gapDrag
      instruction: gap-letter
      prompt: Ho un amico di nome ___amir.
      say: Ho un amico di nome Samir.
      options: [S, s]
      answer: S
      silentOptions: yes
      hint: needs-capital
      wrongHints: { s: small-for }
      clue: Ho tanti amici. Si chiamano tutti così?
      clueMarks: [di nome]
      explanation: '«Samir» è un nome proprio di persona: vuole la S maiuscola.'
      signs: { Samir: nome }
    - id: 309
      type: tapWord
      instruction: tap-two-missing-capitals
      prompt: Oggi martina parte per palermo.
      options: [Oggi, martina, parte, per, palermo]
      answer: [martina, palermo]
      misspelt: [martina, palermo]
      hint: find-proper
      wrongHints: { parte: is-action, per: not-noun, Oggi: has-capital }
      clue: Come si chiama chi parte? E la città dove va?
      clueMarks: [parte]
      explanation: '«Martina» e «Palermo» sono nomi propri: vogliono la maiuscola.'
      signs: { martina: nome, palermo: nome }
    - id: 310
      type: tapWord
      instruction: tap-missing-capital
      prompt: Il fiume arno attraversa la città.
      options: [Il, fiume, arno, attraversa, la, città]
      answer: arno
      misspelt: [arno]
      hint: find-proper
      wrongHints: { fiume: is-common, attraversa: is-action, città: is-common, la: not-noun, Il: has-capital }
      clue: I fiumi sono tanti. Come si chiama questo?
      clueMarks: [fiume]
      explanation: '«Arno» è il nome proprio del fiume: vuole la maiuscola.'
      signs: { arno: nome }
    - id: 311
      type: gapDrag
      instruction: gap-letter
      prompt: Leo nuota nel ___are.
      say: Leo nuota nel mare.
      options: [m, M]
      answer: m
      silentOptions: yes
      hint: needs-capital
      wrongHints: { M: capital-for }
      clue: 'I mari sono tanti. La frase dice il nome di questo?'
      clueMarks: [___are]
      explanation: '«Mare» vale per tutti i mari: si scrive con la minuscola.'
      signs: { mare: nome }
    - id: 312
      type: tapWord
      instruction: tap-two-missing-capitals
      prompt: Invito giacomo e alessia alla festa.
      options: [Invito, giacomo, e, alessia, alla, festa]
      answer: [giacomo, alessia]
      misspelt: [giacomo, alessia]
      hint: find-proper
      wrongHints: { festa: is-common, e: not-noun, alla: not-noun, Invito: has-capital }
      clue: Invito due persone. Come si chiamano?
      clueMarks: [Invito]
      explanation: '«Giacomo» e «Alessia» sono nomi propri di persona: vogliono la maiuscola.'
      signs: { giacomo: nome, alessia: nome }
