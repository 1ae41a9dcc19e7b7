title: I suoni difficili
order: 9
picture: spider
rule: "Davanti a E e I, l'H rende duro il suono di C e G. Prima di P e B va la M. Ricorda le parole speciali: cuore, cuoco e scuola con CU, acqua con CQU, scienza con SCIE."
example: Chiave, ghiro, ragno, foglia, pesce, gamba, quadro.
instructions:
  gap-spelling: Completa la parola.
hints:
  listen: "Di' la parola lentamente. Poi rileggila con ogni scelta: il suono è lo stesso?"
  hard-soft: Davanti a E e I, l'H rende duro il suono di C e G. Senza H il suono è dolce.
  compare: 'Senti la differenza: «sogno» e «genio», «figlio» e «Italia», «sci» e «sì».'
  next-letter: Guarda la lettera dopo lo spazio. Davanti a P e B non si scrive la N.
  family: Pensa a una parola della stessa famiglia che sai già scrivere.
  usual: Davanti a U più vocale, di solito basta la Q. Le eccezioni sono poche.
  special: Questa parola è un'eccezione. È come «cuoio» o è della famiglia di «acqua»?
  silent-i: La I non si sente. Si scrive solo in poche parole, come «scienza» e la sua famiglia.
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-spelling
      picture: key
      prompt: Apro la porta con la ___iave.
      say: Apro la porta con la chiave.
      options: [ch, c]
      answer: ch
      silentOptions: yes
      hint: listen
      wrongHints: { c: hard-soft }
      explanation: "«Chiave» ha il suono duro: tra la C e la I serve l'H."
    - id: 102
      type: gapDrag
      instruction: gap-spelling
      picture: onion
      prompt: Affetto una ___ipolla.
      say: Affetto una cipolla.
      options: [c, ch]
      answer: c
      silentOptions: yes
      hint: listen
      wrongHints: { ch: hard-soft }
      explanation: '«Cipolla» ha il suono dolce: si scrive senza H.'
    - id: 103
      type: gapDrag
      instruction: gap-spelling
      picture: spaghetti
      prompt: Oggi mangio gli spa___etti.
      say: Oggi mangio gli spaghetti.
      options: [gh, g]
      answer: gh
      silentOptions: yes
      hint: listen
      wrongHints: { g: hard-soft }
      explanation: "«Spaghetti» ha il suono duro: tra la G e la E serve l'H."
    - id: 104
      type: gapDrag
      instruction: gap-spelling
      picture: giraffe
      prompt: La ___iraffa ha il collo lungo.
      say: La giraffa ha il collo lungo.
      options: [gh, g]
      answer: g
      silentOptions: yes
      hint: listen
      wrongHints: { gh: hard-soft }
      explanation: '«Giraffa» ha il suono dolce: si scrive senza H.'
    - id: 105
      type: gapDrag
      instruction: gap-spelling
      picture: ant x3
      prompt: Le formi___e portano i semi.
      say: Le formiche portano i semi.
      options: [c, ch]
      answer: ch
      silentOptions: yes
      hint: listen
      wrongHints: { c: hard-soft }
      explanation: "«Formiche» ha il suono duro: tra la C e la E serve l'H."
    - id: 106
      type: gapDrag
      instruction: gap-spelling
      picture: soft-ice-cream
      prompt: Il ___elato si scioglie.
      say: Il gelato si scioglie.
      options: [g, gh]
      answer: g
      silentOptions: yes
      hint: listen
      wrongHints: { gh: hard-soft }
      explanation: '«Gelato» ha il suono dolce: si scrive senza H.'
    - id: 107
      type: gapDrag
      instruction: gap-spelling
      picture: mushroom x3
      prompt: Nel bosco crescono i fun___i.
      say: Nel bosco crescono i funghi.
      options: [g, gh]
      answer: gh
      silentOptions: yes
      hint: listen
      wrongHints: { g: hard-soft }
      explanation: "«Funghi» ha il suono duro: tra la G e la I serve l'H."
    - id: 108
      type: gapDrag
      instruction: gap-spelling
      picture: deer
      prompt: Il ___ervo ha le corna.
      say: Il cervo ha le corna.
      options: [ch, c]
      answer: c
      silentOptions: yes
      hint: listen
      wrongHints: { ch: hard-soft }
      explanation: '«Cervo» ha il suono dolce: si scrive senza H.'
    - id: 109
      type: sort
      instruction: sort-words
      prompt: La C ha il suono dolce o duro?
      groups: [Suono dolce, Suono duro]
      options: [cinema, cena, barche, chiodo]
      answer: [cena, cinema]
      hint: hard-soft
      explanation: Cena e cinema hanno il suono dolce. Chiodo e barche, con l'H, hanno il suono duro.
    - id: 110
      type: sort
      instruction: sort-words
      prompt: La G ha il suono dolce o duro?
      groups: [Suono dolce, Suono duro]
      options: [laghi, righe, ghiro, gesso]
      answer: [gesso]
      hint: hard-soft
      explanation: Gesso ha il suono dolce. Ghiro, laghi e righe, con l'H, hanno il suono duro.
    - id: 111
      type: sort
      instruction: sort-words
      prompt: La C ha il suono dolce o duro?
      groups: [Suono dolce, Suono duro]
      options: [amiche, noce, amici, cibo]
      answer: [noce, amici, cibo]
      hint: hard-soft
      explanation: Noce, amici e cibo hanno il suono dolce. Amiche, con l'H, ha il suono duro.
    - id: 112
      type: sort
      instruction: sort-words
      prompt: La G ha il suono dolce o duro?
      groups: [Suono dolce, Suono duro]
      options: [gente, ghianda, alghe, pagina]
      answer: [pagina, gente]
      hint: hard-soft
      explanation: Pagina e gente hanno il suono dolce. Ghianda e alghe, con l'H, hanno il suono duro.
  2:
    - id: 201
      type: gapDrag
      instruction: gap-spelling
      picture: spider
      prompt: Il ra___o tesse la tela.
      say: Il ragno tesse la tela.
      options: [ni, gn]
      answer: gn
      silentOptions: yes
      hint: listen
      wrongHints: { ni: compare }
      explanation: '«Ragno» si scrive con GN, come «sogno».'
    - id: 202
      type: gapDrag
      instruction: gap-spelling
      picture: rabbit
      prompt: Il coni___o mangia l'erba.
      say: Il coniglio mangia l'erba.
      options: [li, gli]
      answer: gli
      silentOptions: yes
      hint: listen
      wrongHints: { li: compare }
      explanation: '«Coniglio» si scrive con GLI, come «figlio».'
    - id: 203
      type: gapDrag
      instruction: gap-spelling
      picture: monkey
      prompt: La ___immia sale sul ramo.
      say: La scimmia sale sul ramo.
      options: [sc, s]
      answer: sc
      silentOptions: yes
      hint: listen
      wrongHints: { s: compare }
      explanation: '«Scimmia» comincia con SC, come «sci».'
    - id: 204
      type: gapDrag
      instruction: gap-spelling
      picture: chestnut
      prompt: Raccolgo una casta___a.
      say: Raccolgo una castagna.
      options: [gn, ni]
      answer: gn
      silentOptions: yes
      hint: listen
      wrongHints: { ni: compare }
      explanation: '«Castagna» si scrive con GN, senza la I.'
    - id: 205
      type: gapDrag
      instruction: gap-spelling
      prompt: Condisco l'insalata con l'o___o.
      say: Condisco l'insalata con l'olio.
      options: [li, gli]
      answer: li
      silentOptions: yes
      hint: listen
      wrongHints: { gli: compare }
      explanation: '«Olio» si scrive con LI, come «Italia».'
    - id: 206
      type: gapDrag
      instruction: gap-spelling
      prompt: La cer___era della giacca è rotta.
      say: La cerniera della giacca è rotta.
      options: [gn, ni]
      answer: ni
      silentOptions: yes
      hint: listen
      wrongHints: { gn: compare }
      explanation: '«Cerniera» si scrive con NI, come «genio».'
    - id: 207
      type: gapDrag
      instruction: gap-spelling
      picture: umbrella
      prompt: "Piove: apro l'o___brello."
      say: "Piove: apro l'ombrello."
      options: [m, n]
      answer: m
      silentOptions: yes
      hint: next-letter
      explanation: "In «ombrello» c'è una B: prima della B si scrive la M."
    - id: 208
      type: gapDrag
      instruction: gap-spelling
      picture: bell
      prompt: Suona la ca___pana.
      say: Suona la campana.
      options: [n, m]
      answer: m
      silentOptions: yes
      hint: next-letter
      explanation: "In «campana» c'è una P: prima della P si scrive la M."
    - id: 209
      type: choice
      instruction: choose-word
      picture: fallen-leaf
      prompt: In autunno cade dall'albero. Come si scrive?
      say: La foglia in autunno cade dall'albero. Come si scrive «foglia»?
      options: [folia, foglia]
      answer: foglia
      misspelt: [folia]
      silentOptions: yes
      hint: listen
      wrongHints: { folia: compare }
      explanation: '«Foglia» si scrive con GLI, come «figlio».'
    - id: 210
      type: choice
      instruction: choose-word
      picture: spiral-shell
      prompt: La trovi sulla spiaggia. Come si scrive?
      say: La conchiglia si trova sulla spiaggia. Come si scrive «conchiglia»?
      options: [conchilia, conchiglia]
      answer: conchiglia
      misspelt: [conchilia]
      silentOptions: yes
      hint: listen
      wrongHints: { conchilia: compare }
      explanation: '«Conchiglia» si scrive con GLI, come «figlio».'
    - id: 211
      type: choice
      instruction: choose-word
      picture: snow-capped-mountain
      prompt: Ha la cima alta. Come si scrive?
      say: La montagna ha la cima alta. Come si scrive «montagna»?
      options: [montania, montagna]
      answer: montagna
      misspelt: [montania]
      silentOptions: yes
      hint: listen
      wrongHints: { montania: compare }
      explanation: '«Montagna» si scrive con GN, come «sogno».'
    - id: 212
      type: choice
      instruction: choose-word
      picture: scarf
      prompt: Scalda il collo. Come si scrive?
      say: La sciarpa scalda il collo. Come si scrive «sciarpa»?
      options: [sciarpa, scarpa]
      answer: sciarpa
      silentOptions: yes
      hint: listen
      explanation: '«Sciarpa» ha il suono dolce: serve la I. Senza la I si legge «scarpa».'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-spelling
      picture: notebook
      prompt: Scrivo sul ___aderno.
      say: Scrivo sul quaderno.
      options: [qu, cqu, cu]
      answer: qu
      silentOptions: yes
      hint: family
      wrongHints: { cu: usual, cqu: usual }
      explanation: '«Quaderno» si scrive con QU, come «quadro» e «quattro».'
    - id: 302
      type: gapDrag
      instruction: gap-spelling
      picture: red-heart
      prompt: Disegno un ___ore rosso.
      say: Disegno un cuore rosso.
      options: [cu, qu, cqu]
      answer: cu
      silentOptions: yes
      hint: family
      wrongHints: { qu: special, cqu: special }
      explanation: '«Cuore» è una parola speciale: si scrive con CU.'
    - id: 303
      type: gapDrag
      instruction: gap-spelling
      prompt: I pesci nuotano nell'a___ario.
      say: I pesci nuotano nell'acquario.
      options: [cqu, cu, qu]
      answer: cqu
      silentOptions: yes
      hint: family
      wrongHints: { qu: special, cu: special }
      explanation: '«Acquario» è della famiglia di «acqua»: si scrive con CQU.'
    - id: 304
      type: gapDrag
      instruction: gap-spelling
      picture: school
      prompt: Vado a s___ola a piedi.
      say: Vado a scuola a piedi.
      options: [cqu, qu, cu]
      answer: cu
      silentOptions: yes
      hint: family
      wrongHints: { qu: special, cqu: special }
      explanation: '«Scuola» è una parola speciale: si scrive con CU.'
    - id: 305
      type: gapDrag
      instruction: gap-spelling
      picture: eagle
      prompt: L'a___ila vola in alto.
      say: L'aquila vola in alto.
      options: [qu, cqu, cu]
      answer: qu
      silentOptions: yes
      hint: usual
      explanation: '«Aquila» si scrive con QU: non è della famiglia di «acqua».'
    - id: 306
      type: gapDrag
      instruction: gap-spelling
      picture: fish
      prompt: Il pe___ nuota nel mare.
      say: Il pesce nuota nel mare.
      options: [sce, scie]
      answer: sce
      silentOptions: yes
      hint: silent-i
      explanation: '«Pesce» si scrive con SCE, senza la I.'
    - id: 307
      type: gapDrag
      instruction: gap-spelling
      prompt: La ___nziata fa un esperimento.
      say: La scienziata fa un esperimento.
      options: [scie, sce]
      answer: scie
      silentOptions: yes
      hint: family
      wrongHints: { sce: silent-i }
      explanation: '«Scienziata» è della famiglia di «scienza»: si scrive con SCIE.'
    - id: 308
      type: gapDrag
      instruction: gap-spelling
      prompt: Salgo con l'a___nsore.
      say: Salgo con l'ascensore.
      options: [sce, scie]
      answer: sce
      silentOptions: yes
      hint: silent-i
      explanation: '«Ascensore» si scrive con SCE, senza la I.'
    - id: 309
      type: choice
      instruction: choose-word
      picture: man-cook
      prompt: Lavora in cucina. Come si scrive?
      say: Il cuoco lavora in cucina. Come si scrive «cuoco»?
      options: [quoco, cuoco]
      answer: cuoco
      misspelt: [quoco]
      silentOptions: yes
      hint: family
      wrongHints: { quoco: special }
      explanation: '«Cuoco» è una parola speciale: si scrive con CU, come «cucina».'
    - id: 310
      type: choice
      instruction: choose-word
      picture: cloud-with-rain
      prompt: È una pioggia forte. Come si scrive?
      say: L'acquazzone è una pioggia forte. Come si scrive «acquazzone»?
      options: [acquazzone, aquazzone]
      answer: acquazzone
      misspelt: [aquazzone]
      silentOptions: yes
      hint: family
      wrongHints: { aquazzone: special }
      explanation: '«Acquazzone» è della famiglia di «acqua»: si scrive con CQU.'
    - id: 311
      type: choice
      instruction: choose-word
      prompt: È un piccolo fiume. Come si scrive?
      say: Il ruscello è un piccolo fiume. Come si scrive «ruscello»?
      options: [ruscello, rusciello]
      answer: ruscello
      misspelt: [rusciello]
      silentOptions: yes
      hint: silent-i
      explanation: '«Ruscello» si scrive con SCE, senza la I.'
    - id: 312
      type: choice
      instruction: choose-word
      picture: blue-square
      prompt: Ha quattro lati uguali. Come si scrive?
      say: Il quadrato ha quattro lati uguali. Come si scrive «quadrato»?
      options: [quadrato, cuadrato]
      answer: quadrato
      misspelt: [cuadrato]
      silentOptions: yes
      hint: family
      wrongHints: { cuadrato: usual }
      explanation: '«Quadrato» si scrive con QU, come «quadro» e «quattro».'
