title: Il verbo essere
order: 6
picture: mirror
restsOn: [g1-verbs]
rule: Il verbo essere dice chi sei, come sei o dove sei. Io sono, tu sei, lui o lei è, noi siamo, voi siete, loro sono. «È» con l'accento è il verbo, «e» senza accento unisce.
instructions:
  choose-person: Tocca la persona che va con il verbo.
  tap-essere: Tocca il verbo essere.
hints:
  who: Guarda di chi parla la frase. Il verbo essere cambia con la persona.
  sono: "«Io» e «loro» vanno con «sono». Persona e verbo devono andare d'accordo."
  sei: "«Tu» va con «sei». Persona e verbo devono andare d'accordo."
  third-person: «Lui», «lei» o una cosa sola vanno con «è». Persona e verbo devono andare d'accordo.
  siamo: '«Noi» va con «siamo»: vuol dire io e altri. Di chi parla la frase?'
  siete: '«Voi» va con «siete»: vuol dire tu e altri. Di chi parla la frase?'
  two-people: 'Qui si parla di due persone. Per tutte e due insieme dici «noi», «voi» o «loro»?'
  try-era: Prova a dire la frase con «era». Dove «era» funziona, ci va il verbo essere.
  is-verb: "«È» con l'accento è un verbo. Prova a dire «era» al suo posto: la frase funziona?"
  joins: '«E» senza accento unisce, come in «pane e burro». Non è un verbo.'
  which-person: Guarda il verbo. Ripeti il verbo essere con ogni persona, finché lo trovi.
  swap-era: 'Metti «era» al posto della parola che hai toccato. La frase funziona ancora?'
  swap-noun: "Al posto delle prime due parole di' «lui», «lei» o «loro». Poi scegli il verbo."
  era-each-word: 'Prova «era» al posto di ogni parola. Dove funziona, hai trovato il verbo essere.'
  era-each-gap: "Prova «era» in ogni spazio. L'accento serve solo dove «era» funziona."
lessons:
  1:
    schema:
      - picture: person-raising-hand
        term: IO SONO
        test: Parlo di me?
        example: Io <sono:verbo> al parco.
      - picture: index-pointing-at-the-viewer
        term: TU SEI
        test: Parlo a te?
        example: Tu <sei:verbo> al parco.
      - picture: girl
        term: LUI È, LEI È
        test: Parlo di un'altra persona, di un animale o di una cosa?
        example: Lei <è:verbo> qui. Il cane <è:verbo> qui.
    steps:
      - lapis: Il verbo essere cambia con la persona. Parlo di me e dico «sono».
        show: <Io> <sono:verbo> un cane.
        picture: dog-face
      - lapis: Ora parlo a te. Con «tu» il verbo diventa «sei».
        show: <Tu> <sei:verbo> qui con me.
        picture: index-pointing-at-the-viewer
      - lapis: Ora parlo di Ada. Con «lei» il verbo diventa «è».
        show: <Lei> <è:verbo> mia amica.
        picture: girl
    practice:
      lapis: 'Ora tu. La frase comincia con «tu»: tocca «sei».'
      type: gapDrag
      prompt: Tu ___ in classe.
      options: [sono, sei, è]
      answer: sei
      explanation: 'Con «tu» si dice «sei»: tu sei in classe.'
      signs: { sei: verbo }
  2:
    schema:
      - picture: bust-in-silhouette
        term: Una persona o una cosa
        test: È «io», «tu», oppure «lui» o «lei»?
        example: Io <sono:verbo>, tu <sei:verbo>, lei <è:verbo>.
      - picture: people-hugging
        term: NOI SIAMO
        test: Ci sono io, insieme ad altri?
        example: Io e Leo <siamo:verbo> qui.
      - picture: index-pointing-at-the-viewer
        term: VOI SIETE
        test: Ci sei tu insieme ad altri, senza di me?
        example: Tu e Leo <siete:verbo> qui.
      - picture: busts-in-silhouette
        term: LORO SONO
        test: Sono altre persone, o tante cose?
        example: I libri <sono:verbo> qui.
    steps:
      - lapis: Prima guardo di chi parla la frase.
        show: <Io e Teo> ___ al parco.
      - lapis: Ci sono io, insieme a Teo. Allora posso dire «noi».
        show: <Noi> ___ al parco.
        silent: yes
      - lapis: Con «noi» il verbo essere è «siamo».
        show: Io e Teo <siamo:verbo> al parco.
    practice:
      lapis: 'Ora tu. «Tu e Lia» vuol dire «voi»: tocca «siete».'
      type: gapDrag
      prompt: Tu e Lia ___ in cortile.
      options: [siamo, siete, sono]
      answer: siete
      explanation: '«Tu e Lia» vuol dire «voi»: voi siete in cortile.'
      signs: { siete: verbo }
  3:
    schema:
      - sign: verbo
        term: È con l'accento
        test: Puoi dire «era»? È il verbo essere.
        example: La mela <è:verbo> rossa.
      - picture: link
        term: E senza accento
        test: «Era» non funziona? La parola unisce due cose o due azioni.
        example: Compro mele <e> pere.
    steps:
      - lapis: Qui serve l'accento oppure no?
        show: Il mare ___ blu.
        picture: water-wave
      - lapis: Provo a dire «era».
        show: Il mare <era> blu.
        picture: water-wave
      - lapis: Funziona! Allora è il verbo essere e vuole l'accento.
        show: Il mare <è:verbo> blu.
        picture: water-wave
    practice:
      lapis: 'Ora tu. «Vedo cani era gatti» non funziona: tocca «e» senza accento.'
      type: gapDrag
      prompt: Vedo cani ___ gatti.
      options: [è, e]
      answer: e
      explanation: "«E» unisce «cani» e «gatti»: non vuole l'accento."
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
      clue: Tu sei in giardino, lei è in giardino. E io?
      clueMarks: [Io]
      explanation: 'Con «io» si dice «sono»: io sono in giardino.'
      signs: { sono: verbo }
    - id: 102
      type: gapDrag
      instruction: gap-word
      prompt: Tu ___ in cucina.
      options: [sei, è, sono]
      answer: sei
      hint: who
      wrongHints: { sono: sono, è: third-person }
      clue: Io sono in cucina, lui è in cucina. E tu?
      clueMarks: [Tu]
      explanation: 'Con «tu» si dice «sei»: tu sei in cucina.'
      signs: { sei: verbo }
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
      clue: Io sono la maestra, tu sei la maestra. E lei?
      clueMarks: [Lei]
      explanation: 'Con «lei» si dice «è»: lei è la maestra.'
      signs: { è: verbo }
    - id: 104
      type: choice
      instruction: choose-person
      prompt: '___ sei gentile.'
      options: [Io, Tu, Lui]
      answer: Tu
      hint: which-person
      wrongHints: { Io: sono, Lui: third-person }
      clue: Io sono gentile, lui è gentile. Chi va con «sei»?
      clueMarks: [sei]
      explanation: 'Quando parlo a te uso «tu» e il verbo diventa «sei»: tu sei gentile.'
      signs: { sei: verbo }
    - id: 105
      type: gapDrag
      instruction: gap-word
      prompt: Oggi io ___ felice.
      options: [è, sei, sono]
      answer: sono
      hint: who
      wrongHints: { è: third-person, sei: sei }
      clue: Tu sei felice, lui è felice. E io?
      clueMarks: [io]
      explanation: 'Con «io» si dice «sono»: io sono felice.'
      signs: { sono: verbo }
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
      clue: Io sono un cuoco, tu sei un cuoco. E lui?
      clueMarks: [Lui]
      explanation: 'Con «lui» si dice «è»: lui è un cuoco.'
      signs: { è: verbo }
    - id: 107
      type: choice
      instruction: choose-person
      picture: house
      prompt: '___ sono a casa.'
      say: '___ sono a casa.'
      options: [Tu, Io, Lei]
      answer: Io
      hint: which-person
      wrongHints: { Tu: sei, Lei: third-person }
      clue: Tu sei a casa, lei è a casa. Chi va con «sono»?
      clueMarks: [sono]
      explanation: 'Quando parlo di me uso «io» e il verbo diventa «sono»: io sono a casa.'
      signs: { sono: verbo }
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
      clue: Io sono in bicicletta, lei è in bicicletta. E tu?
      clueMarks: [Tu]
      explanation: 'Con «tu» si dice «sei»: tu sei in bicicletta.'
      signs: { sei: verbo }
    - id: 109
      type: gapDrag
      instruction: gap-word
      picture: cat
      prompt: Il gatto ___ sul letto.
      say: Il gatto ___ sul letto.
      options: [sei, è, sono]
      answer: è
      hint: swap-noun
      wrongHints: { sei: sei, sono: sono }
      clue: Per «il gatto» dico «lui». Io sono, tu sei, lui…?
      clueMarks: [Il gatto]
      explanation: 'Il gatto è uno solo, come «lui»: il gatto è sul letto.'
      signs: { è: verbo }
    - id: 110
      type: choice
      instruction: choose-person
      prompt: '___ è mia cugina.'
      options: [Io, Tu, Lei]
      answer: Lei
      hint: which-person
      wrongHints: { Io: sono, Tu: sei }
      clue: Io sono, tu sei… Chi va con «è»?
      clueMarks: [è]
      explanation: "Parlo di un'altra persona, mia cugina: uso «lei» e il verbo diventa «è»."
      signs: { è: verbo }
    - id: 111
      type: gapDrag
      instruction: gap-word
      prompt: Ciao, io ___ Karim.
      options: [sono, è, sei]
      answer: sono
      hint: who
      wrongHints: { sei: sei, è: third-person }
      clue: Karim parla di sé e dice «io». Tu sei, lui è, io…?
      clueMarks: [io]
      explanation: 'Con «io» si dice «sono»: io sono Karim.'
      signs: { sono: verbo }
    - id: 112
      type: gapDrag
      instruction: gap-word
      prompt: E tu, dove ___?
      options: [è, sono, sei]
      answer: sei
      hint: who
      wrongHints: { sono: sono, è: third-person }
      clue: Io sono qui, lei è là. Ora fai la domanda con «tu».
      clueMarks: [tu]
      explanation: 'Con «tu» si dice «sei», anche nelle domande: tu dove sei?'
      signs: { sei: verbo }
  2:
    - id: 201
      type: gapDrag
      instruction: gap-word
      prompt: Noi ___ in palestra.
      options: [sono, siete, siamo]
      answer: siamo
      hint: who
      wrongHints: { siete: siete, sono: sono }
      clue: Voi siete in palestra, loro sono in palestra. E noi?
      clueMarks: [Noi]
      explanation: 'Con «noi» si dice «siamo»: noi siamo in palestra.'
      signs: { siamo: verbo }
    - id: 202
      type: gapDrag
      instruction: gap-word
      prompt: Voi ___ pronti?
      options: [sei, siamo, siete]
      answer: siete
      hint: who
      wrongHints: { siamo: siamo, sei: sei }
      clue: Tu sei pronto, noi siamo pronti. E voi?
      clueMarks: [Voi]
      explanation: 'Con «voi» si dice «siete»: voi siete pronti?'
      signs: { siete: verbo }
    - id: 203
      type: gapDrag
      instruction: gap-word
      prompt: Loro ___ i miei nonni.
      options: [siete, sono, è]
      answer: sono
      hint: who
      wrongHints: { siete: siete, è: third-person }
      clue: Noi siamo, voi siete… Come continua con «loro»?
      clueMarks: [Loro]
      explanation: 'Con «loro» si dice «sono»: loro sono i miei nonni.'
      signs: { sono: verbo }
    - id: 204
      type: choice
      instruction: choose-person
      picture: locomotive
      prompt: '___ siamo sul treno.'
      say: '___ siamo sul treno.'
      options: [Loro, Noi, Tu, Voi]
      answer: Noi
      hint: which-person
      wrongHints: { Voi: siete, Loro: sono, Tu: sei }
      clue: Voi siete, loro sono. Chi va con «siamo»?
      clueMarks: [siamo]
      explanation: '«Noi» vuol dire io e altri. Con «noi» il verbo essere diventa «siamo».'
      signs: { siamo: verbo }
    - id: 205
      type: gapDrag
      instruction: gap-word
      picture: pear x3
      prompt: Le pere ___ mature.
      say: Le pere ___ mature.
      options: [è, siete, sono]
      answer: sono
      hint: swap-noun
      wrongHints: { è: third-person }
      clue: Per «le pere» dico «loro». Noi siamo, voi siete, loro…?
      clueMarks: [Le pere]
      explanation: 'Le pere sono tante, come «loro»: le pere sono mature.'
      signs: { sono: verbo }
    - id: 206
      type: gapDrag
      instruction: gap-word
      prompt: Io e Marta ___ vicini.
      options: [siamo, è, siete, sono]
      answer: siamo
      hint: two-people
      wrongHints: { siete: siete }
      clue: "Io e Marta: nel gruppo ci sono anch'io. Dico «noi» o «voi»?"
      clueMarks: [Io e Marta]
      explanation: '«Io e Marta» vuol dire «noi»: noi siamo vicini.'
      signs: { siamo: verbo }
    - id: 207
      type: choice
      instruction: choose-person
      prompt: '___ siete in fila.'
      options: [Voi, Tu, Loro, Noi]
      answer: Voi
      hint: which-person
      wrongHints: { Noi: siamo, Tu: sei, Loro: sono }
      clue: Noi siamo in fila, tu sei in fila. Chi va con «siete»?
      clueMarks: [siete]
      explanation: 'Parlo a più persone: «voi siete». A una persona sola dico «tu sei».'
      signs: { siete: verbo }
    - id: 208
      type: gapDrag
      instruction: gap-word
      picture: full-moon
      prompt: La luna ___ piena.
      say: La luna ___ piena.
      options: [sono, sei, è]
      answer: è
      hint: swap-noun
      wrongHints: { sono: sono, sei: sei }
      clue: Per «la luna» dico «lei». Io sono, tu sei, lei…?
      clueMarks: [La luna]
      explanation: 'La luna è una sola, come «lei»: la luna è piena.'
      signs: { è: verbo }
    - id: 209
      type: gapDrag
      instruction: gap-word
      prompt: Tu e Ivan ___ fratelli.
      options: [siamo, sei, siete]
      answer: siete
      hint: two-people
      wrongHints: { siamo: siamo }
      clue: 'Tu e Ivan: io non faccio parte del gruppo. Dico «noi» o «voi»?'
      clueMarks: [Tu e Ivan]
      explanation: '«Tu e Ivan» vuol dire «voi»: voi siete fratelli.'
      signs: { siete: verbo }
    - id: 210
      type: choice
      instruction: choose-person
      picture: beach-with-umbrella
      prompt: '___ sono al mare.'
      say: '___ sono al mare.'
      options: [Loro, Lui, Voi, Noi]
      answer: Loro
      hint: which-person
      wrongHints: { Noi: siamo, Voi: siete, Lui: third-person }
      clue: Noi siamo al mare, voi siete al mare. Chi va con «sono»?
      clueMarks: [sono]
      explanation: '«Loro» vuol dire altre persone. Con «loro» il verbo essere diventa «sono».'
      signs: { sono: verbo }
    - id: 211
      type: gapDrag
      instruction: gap-word
      prompt: Oggi tu ___ a scuola.
      options: [sono, è, sei, siete]
      answer: sei
      hint: who
      wrongHints: { siete: siete, è: third-person, sono: sono }
      clue: «Tu» è una persona sola. Io sono a scuola, e tu?
      clueMarks: [tu]
      explanation: 'Con «tu» si dice «sei»: tu sei a scuola.'
      signs: { sei: verbo }
    - id: 212
      type: gapDrag
      instruction: gap-word
      prompt: Ada e Mei ___ amiche.
      options: [sei, sono, è]
      answer: sono
      hint: two-people
      wrongHints: { sei: sei }
      clue: Per Ada e Mei dico «loro». Noi siamo, voi siete, loro…?
      clueMarks: [Ada e Mei]
      explanation: '«Ada e Mei» vuol dire «loro»: loro sono amiche.'
      signs: { sono: verbo }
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
      clue: '«La minestra era calda»: si può dire?'
      clueMarks: [La minestra, calda]
      explanation: "Si può dire «la minestra era calda»: «è» è il verbo essere e vuole l'accento."
      signs: { è: verbo }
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
      clue: '«Mangio pane era formaggio»: si può dire?'
      clueMarks: [pane, formaggio]
      explanation: "«E» unisce «pane» e «formaggio»: non vuole l'accento."
    - id: 303
      type: tapWord
      instruction: tap-essere
      picture: panda
      prompt: Il panda è bianco e nero.
      say: Il panda è bianco e nero.
      options: [Il, panda, è, bianco, e, nero]
      answer: è
      hint: era-each-word
      wrongHints: { e: joins, Il: swap-era, panda: swap-era, bianco: swap-era, nero: swap-era }
      clue: '«Il panda era bianco», «bianco era nero»: quale si può dire?'
      clueMarks: [panda, nero]
      explanation: "Si può dire «il panda era bianco»: «è» con l'accento è il verbo."
      signs: { è: verbo }
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: Luca ___ Sara giocano insieme.
      options: [e, è]
      answer: e
      hint: try-era
      wrongHints: { è: is-verb }
      clue: '«Luca era Sara giocano»: si può dire?'
      clueMarks: [Luca, Sara]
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
      clue: '«Il libro era nello zaino»: si può dire?'
      clueMarks: [Il libro, nello zaino]
      explanation: "«È» dice dov'è il libro: è il verbo essere e vuole l'accento."
      signs: { è: verbo }
    - id: 306
      type: tapWord
      instruction: tap-essere
      prompt: Nina ride e Leo è contento.
      options: [Nina, ride, e, Leo, è, contento]
      answer: è
      hint: era-each-word
      wrongHints: { e: joins, Nina: swap-era, ride: swap-era, Leo: swap-era, contento: swap-era }
      clue: '«Nina ride era Leo», «Leo era contento»: quale si può dire?'
      clueMarks: [ride, contento]
      explanation: "Si può dire «Leo era contento»: «è» con l'accento è il verbo."
      signs: { è: verbo }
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
      clue: '«Il cane corre era salta»: si può dire?'
      clueMarks: [corre, salta]
      explanation: "«E» unisce due azioni, «corre» e «salta»: non vuole l'accento."
    - id: 308
      type: gapDrag
      instruction: gap-words
      picture: peach
      prompt: La pesca ___ dolce ___ succosa.
      say: La pesca ___ dolce ___ succosa.
      options: [è, e]
      answer: [è, e]
      hint: era-each-gap
      clue: '«La pesca era dolce», «dolce era succosa»: quale si può dire?'
      clueMarks: [La pesca, succosa]
      explanation: Prima «è» dice com'è la pesca. Poi «e» unisce «dolce» e «succosa».
      signs: { è: verbo }
    - id: 309
      type: gapDrag
      instruction: gap-word
      prompt: Chi ___ la tua maestra?
      options: [è, e]
      answer: è
      hint: try-era
      wrongHints: { e: joins }
      clue: '«Chi era la tua maestra»: si può dire?'
      clueMarks: [Chi]
      explanation: 'Si può dire «chi era la tua maestra»: serve «è», il verbo essere.'
      signs: { è: verbo }
    - id: 310
      type: tapWord
      instruction: tap-essere
      prompt: Il cielo è azzurro e sereno.
      options: [Il, cielo, è, azzurro, e, sereno]
      answer: è
      hint: era-each-word
      wrongHints: { e: joins, Il: swap-era, cielo: swap-era, azzurro: swap-era, sereno: swap-era }
      clue: '«Il cielo era azzurro», «azzurro era sereno»: quale si può dire?'
      clueMarks: [cielo, sereno]
      explanation: "Si può dire «il cielo era azzurro»: «è» con l'accento è il verbo."
      signs: { è: verbo }
    - id: 311
      type: gapDrag
      instruction: gap-word
      prompt: Prendo la gomma ___ la matita.
      options: [è, e]
      answer: e
      hint: try-era
      wrongHints: { è: is-verb }
      clue: '«Prendo la gomma era la matita»: si può dire?'
      clueMarks: [la gomma, la matita]
      explanation: "«E» unisce «la gomma» e «la matita»: non vuole l'accento."
    - id: 312
      type: gapDrag
      instruction: gap-words
      prompt: 'Rido ___ salto: oggi ___ festa!'
      options: [è, e]
      answer: [e, è]
      hint: era-each-gap
      clue: '«Rido era salto», «oggi era festa»: quale si può dire?'
      clueMarks: [salto, festa]
      explanation: Prima «e» unisce «rido» e «salto». Poi in «oggi è festa» c'è il verbo essere.
      signs: { è: verbo }
    - id: 313
      type: sort
      instruction: sort-cards
      prompt: Manca «è» oppure «e»?
      groups: [È con accento, E senza accento]
      options: [Il sole ___ caldo., Ho penne ___ colori., Ugo ___ a casa., Canto ___ ballo.]
      answer: [Il sole ___ caldo., Ugo ___ a casa.]
      hint: era-each-gap
      clue: '«Il sole era caldo», «canto era ballo»: quale si può dire?'
      clueMarks: [Il sole, Canto]
      explanation: 'Puoi dire «il sole era caldo» e «Ugo era a casa». Nelle altre carte «e» unisce due parole.'
    - id: 314
      type: sort
      instruction: sort-cards
      prompt: Manca «è» oppure «e»?
      groups: [È con accento, E senza accento]
      options: [Ada ___ Ugo ridono., La neve ___ fredda., Bevo latte ___ cacao., Leggo ___ scrivo.]
      answer: [La neve ___ fredda.]
      hint: era-each-gap
      clue: '«La neve era fredda», «leggo era scrivo»: quale si può dire?'
      clueMarks: [La neve, Leggo]
      explanation: 'Si può dire «la neve era fredda»: serve «è». Nelle altre carte «e» unisce due parole.'
