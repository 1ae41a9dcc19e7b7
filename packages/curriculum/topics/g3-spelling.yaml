title: I suoni difficili
order: 9
picture: spider
restsOn: [g1-syllables, g2-doubles]
rule: Davanti a E e I, l'H rende duro il suono di C e G. Prima di P e B si scrive M al posto di N. Il suono di «quadro» di solito è QU, ma poche parole hanno CU, come «cuore», o CQU, come «acqua».
instructions:
  gap-spelling: Completa la parola.
  gap-two: Completa le due parole.
hints:
  listen: "Di' la parola lentamente. Poi rileggila con ogni scelta: il suono è lo stesso?"
  hard-soft: Davanti a E e I, l'H rende duro il suono di C e G. Senza H il suono è dolce.
  next-letter: "Guarda la lettera subito dopo lo spazio: è una P, una B o un'altra?"
  family: Pensa a una parola della stessa famiglia che sai già scrivere.
  usual: Prima di A, E, I di solito va QU. La famiglia di «acqua», invece, vuole CQU.
  one-special: 'Una delle due parole è speciale. Pensa alla famiglia di ognuna: quale vuole CQU?'
  special: Questa parola è un'eccezione. È come «cuoio» o è della famiglia di «acqua»?
  silent-i: 'Poche parole hanno SCIE al posto di SCE: per esempio «scienza» e la sua famiglia.'
  before-pb: Guarda la consonante che viene dopo. Prima di P e B va la M, prima delle altre la N.
  vowel-after: Ascolta la vocale dopo la U. Con A, E, I di solito va QU; con O spesso va CU.
  water-family: La famiglia di «acqua» vuole CQU. Qui c'è una parola di questa famiglia?
  listen-two: 'Prova le scelte negli spazi e rileggi. Le due parole suonano come le hai sentite?'
  which-letter: "In ogni spazio senti una C o una G? Prima di E e I, solo il suono duro vuole l'H."
  syllables: "Di' la parola a sillabe. Poi leggi le sillabe che si somigliano: quale hai detto?"
  compare-gn: 'Senti la differenza tra «sogno» e «genio». Quale dei due suoni serve qui?'
  compare-gli: 'Senti la differenza tra «figlio» e «Italia». Quale dei due suoni serve qui?'
  compare-sc: 'Senti la differenza tra «sci» e «sì». Quale dei due suoni serve qui?'
  each-gap: 'Guarda la lettera dopo ogni spazio. Prima di P e B va la M, prima delle altre la N.'
  second-syllable: "Di' la parola a sillabe. La seconda comincia con P, con B o con un'altra lettera?"
  two-tests: "Nella prima parola guarda la lettera dopo lo spazio. Nell'altra ascolta il suono."
  vowel-and-family: 'Nella prima parola ascolta la vocale dopo la U. Per la seconda pensa alla famiglia.'
  two-families: 'La famiglia di «acqua» vuole CQU, quella di «scienza» SCIE. Le trovi qui?'
lessons:
  1:
    schema:
      - picture: candy
        term: 'Suono dolce: CE, CI, GE, GI'
        test: Suona come in «ciao» o «giù»? Niente H.
        example: <ce>sto, <ci>elo, <ge>lo, <gi>ro
      - picture: rock
        term: 'Suono duro: CHE, CHI, GHE, GHI'
        test: Suona come in «casa» o «gatto»? Prima di E e I metti l'H.
        example: an<che>, <chi>lo, spi<ghe>, a<ghi>
    steps:
      - lapis: Con l'H o senza? Ascolto la parola.
        show: mas___era
        picture: performing-arts
        aloud: Ma-sche-ra. Maschera.
      - lapis: Sento il suono duro di «casa». Subito dopo c'è una E.
        show: mas___<e>ra
        picture: performing-arts
        silent: yes
      - lapis: Prima della E, il suono duro vuole l'H.
        show: mas<ch>era
        picture: performing-arts
    practice:
      lapis: 'Ora tu. «Cestino» ha il suono dolce di «ciao»: tocca la C senza H.'
      type: gapDrag
      prompt: Ecco un ___estino.
      options: [ch, c]
      answer: c
      explanation: '«Cestino» ha il suono dolce: si scrive senza H.'
      silentOptions: yes
      picture: basket
      say: Ecco un cestino.
  2:
    schema:
      - picture: drum
        term: MP, MB
        test: Subito dopo viene P o B? Scrivi M, non N.
        example: ba<mb>ola, za<mp>a, pu<nt>a
      - picture: bathtub
        term: GN o NI
        test: Un suono solo, come in «sogno»? GN. Senti N e I? NI.
        example: ba<gn>o, ge<ni>o
      - picture: garlic
        term: GLI o LI
        test: Un suono solo, come in «figlio»? GLI. Senti L e I? LI.
        example: a<gli>o, Ita<li>a
      - picture: skis
        term: SC
        test: Suona come «sci»? Prima di A, O, U aggiungi la I.
        example: u<sc>ita, fa<sci>a
    steps:
      - lapis: M oppure N? Qui i due suoni si somigliano.
        show: za___pa
        picture: paw-prints
        aloud: Zampa.
      - lapis: 'Allora guardo la lettera dopo lo spazio: è una P.'
        show: za___<p>a
        picture: paw-prints
        silent: yes
      - lapis: Prima di P e B scrivo la M.
        show: za<mp>a
        picture: paw-prints
    practice:
      lapis: 'Ora tu. In «legno» senti un suono solo, come in «sogno»: tocca GN.'
      type: gapDrag
      prompt: Il tavolo è di le___o.
      options: [ni, gn]
      answer: gn
      explanation: «Legno» si scrive con GN, come «sogno».
      silentOptions: yes
      picture: wood
      say: Il tavolo è di legno.
  3:
    schema:
      - picture: framed-picture
        term: QU
        test: Dopo la U senti A, E o I? Di solito è QU.
        example: <qua>ndo, <que>sto, <qui>
      - picture: red-heart
        term: CU
        test: Dopo la U senti O? Spesso è una parola speciale, con CU.
        example: <cuo>ricino, s<cuo>tere
      - picture: droplet
        term: CQU
        test: La parola è della famiglia di «acqua»?
        example: a<cqu>edotto, suba<cqu>eo
      - picture: microscope
        term: SCE o SCIE
        test: Di solito è SCE. La famiglia di «scienza» vuole la I.
        example: <sce>lta, <scie>ntifico
    steps:
      - lapis: QU, CU e CQU hanno quasi lo stesso suono. Quale va qui?
        show: a___edotto
        picture: potable-water
        aloud: Acquedotto.
      - lapis: "Cerco la famiglia: l'acquedotto porta l'acqua."
        show: "a___edotto\na<cqu>a"
        picture: potable-water
        silent: yes
      - lapis: 'È della famiglia di «acqua»: scrivo CQU.'
        show: "a<cqu>edotto\na<cqu>a"
        picture: potable-water
        aloud: Acquedotto.
    practice:
      lapis: 'Ora tu. «Quaranta» non viene da «acqua» e dopo la U ha la A: tocca QU.'
      type: gapDrag
      prompt: Conto fino a ___aranta.
      options: [cu, qu, cqu]
      answer: qu
      explanation: "In «quaranta» dopo la U c'è la A: si scrive con QU."
      silentOptions: yes
      say: Conto fino a quaranta.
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
      clue: Il suono è quello di «ciao» o di «chiesa»?
      clueSay: Chia-ve. Il suono è quello di ciao o di chiesa?
      clueMarks: [___iave]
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
      clue: Il suono è quello di «cinema» o di «chilo»?
      clueSay: Ci-pol-la. Il suono è quello di cinema o di chilo?
      clueMarks: [___ipolla]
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
      clue: Il suono è quello di «gelo» o di «ghepardo»?
      clueSay: Spa-ghet-ti. Il suono è quello di gelo o di ghepardo?
      clueMarks: [spa___etti]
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
      clue: Il suono è quello di «giro» o di «ghiro»?
      clueSay: Gi-raf-fa. Il suono è quello di giro o di ghiro?
      clueMarks: [___iraffa]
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
      clue: Il suono è quello di «noce» o di «oche»?
      clueSay: For-mi-che. Il suono è quello di noce o di oche?
      clueMarks: [formi___e]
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
      clue: Il suono è quello di «gente» o di «righe»?
      clueSay: Ge-la-to. Il suono è quello di gente o di righe?
      clueMarks: [___elato]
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
      clue: Il suono è quello di «oggi» o di «laghi»?
      clueSay: Fun-ghi. Il suono è quello di oggi o di laghi?
      clueMarks: [fun___i]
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
      clue: Il suono è quello di «cena» o di «barche»?
      clueSay: Cer-vo. Il suono è quello di cena o di barche?
      clueMarks: [___ervo]
      explanation: '«Cervo» ha il suono dolce: si scrive senza H.'
    - id: 109
      type: sort
      instruction: sort-words
      prompt: La C ha il suono dolce o duro?
      groups: [Suono dolce, Suono duro]
      options: [cinema, cena, barche, chiodo]
      answer: [cena, cinema]
      hint: hard-soft
      clue: "«Cena», «barche»: in quale c'è l'H che fa il suono duro?"
      clueSay: Ce-na. Bar-che. In quale c'è l'acca che fa il suono duro?
      clueMarks: [cena, barche]
      explanation: Cena e cinema hanno il suono dolce. Chiodo e barche, con l'H, hanno il suono duro.
    - id: 110
      type: sort
      instruction: sort-words
      prompt: La G ha il suono dolce o duro?
      groups: [Suono dolce, Suono duro]
      options: [laghi, righe, ghiro, gesso]
      answer: [gesso]
      hint: hard-soft
      clue: "«Righe», «gesso»: in quale c'è l'H che fa il suono duro?"
      clueSay: Ri-ghe. Ges-so. In quale c'è l'acca che fa il suono duro?
      clueMarks: [righe, gesso]
      explanation: Gesso ha il suono dolce. Ghiro, laghi e righe, con l'H, hanno il suono duro.
    - id: 111
      type: sort
      instruction: sort-words
      prompt: La C ha il suono dolce o duro?
      groups: [Suono dolce, Suono duro]
      options: [amiche, noce, amici, cibo]
      answer: [noce, amici, cibo]
      hint: hard-soft
      clue: "«Amici», «amiche»: in quale c'è l'H che fa il suono duro?"
      clueSay: A-mi-ci. A-mi-che. In quale c'è l'acca che fa il suono duro?
      clueMarks: [amici, amiche]
      explanation: Noce, amici e cibo hanno il suono dolce. Amiche, con l'H, ha il suono duro.
    - id: 112
      type: sort
      instruction: sort-words
      prompt: La G ha il suono dolce o duro?
      groups: [Suono dolce, Suono duro]
      options: [gente, ghianda, alghe, pagina]
      answer: [pagina, gente]
      hint: hard-soft
      clue: "«Ghianda», «pagina»: in quale c'è l'H che fa il suono duro?"
      clueSay: Ghian-da. Pa-gi-na. In quale c'è l'acca che fa il suono duro?
      clueMarks: [ghianda, pagina]
      explanation: Pagina e gente hanno il suono dolce. Ghianda e alghe, con l'H, hanno il suono duro.
    - id: 113
      type: gapDrag
      instruction: gap-two
      picture: swan
      prompt: Il ___igno nuota con le o___e.
      say: Il cigno nuota con le oche.
      options: [ch, g, c, gh]
      answer: [c, ch]
      silentOptions: yes
      hint: listen-two
      wrongHints: { c: hard-soft, ch: hard-soft, g: which-letter, gh: which-letter }
      clue: 'Quale parola ha il suono di «cibo»? Quale quello di «barche»?'
      clueSay: 'Ci-gno. O-che. Quale parola ha il suono di «cibo»? Quale quello di «barche»?'
      clueMarks: [___igno, o___e]
      explanation: "«Oche» ha il suono duro: serve l'H. «Cigno» ha il suono dolce: niente H."
    - id: 114
      type: gapDrag
      instruction: gap-two
      prompt: Il ___iro dorme tutto il ___iorno.
      say: Il ghiro dorme tutto il giorno.
      options: [g, c, gh, ch]
      answer: [gh, g]
      silentOptions: yes
      hint: listen-two
      wrongHints: { g: hard-soft, gh: hard-soft, c: which-letter, ch: which-letter }
      clue: 'Quale parola ha il suono di «gita»? Quale quello di «laghi»?'
      clueSay: 'Ghi-ro. Gior-no. Quale parola ha il suono di «gita»? Quale quello di «laghi»?'
      clueMarks: [___iro, ___iorno]
      explanation: "«Ghiro» ha il suono duro: serve l'H. «Giorno» ha il suono dolce: niente H."
    - id: 115
      type: gapDrag
      instruction: gap-two
      picture: guitar
      prompt: Suono la ___itarra in ___iardino.
      say: Suono la chitarra in giardino.
      options: [gh, ch, g, c]
      answer: [ch, g]
      silentOptions: yes
      hint: listen-two
      wrongHints: { gh: which-letter, c: which-letter }
      clue: 'Quale parola ha il suono di «giallo»? Quale quello di «chilo»?'
      clueSay: 'Chi-tar-ra. Giar-di-no. Quale parola ha il suono di «giallo»? Quale quello di «chilo»?'
      clueMarks: [___itarra, ___iardino]
      explanation: "«Chitarra» ha il suono duro: serve l'H. «Giardino» ha il suono dolce: niente H."
    - id: 116
      type: gapDrag
      instruction: gap-two
      picture: peach x2
      prompt: A ___ena mangio le pes___e.
      say: A cena mangio le pesche.
      options: [c, gh, ch, g]
      answer: [c, ch]
      silentOptions: yes
      hint: listen-two
      wrongHints: { c: hard-soft, ch: hard-soft, g: which-letter, gh: which-letter }
      clue: 'Quale parola ha il suono di «mosche»? Quale quello di «cesto»?'
      clueSay: 'Ce-na. Pe-sche. Quale parola ha il suono di «mosche»? Quale quello di «cesto»?'
      clueMarks: [___ena, pes___e]
      explanation: "«Pesche» ha il suono duro: serve l'H. «Cena» ha il suono dolce: niente H."
    - id: 117
      type: gapDrag
      instruction: gap-two
      prompt: Le tartaru___e non sono velo___i.
      say: Le tartarughe non sono veloci.
      options: [c, g, ch, gh]
      answer: [gh, c]
      silentOptions: yes
      hint: listen-two
      wrongHints: { g: which-letter, ch: which-letter }
      clue: 'Quale parola ha il suono di «noci»? Quale quello di «righe»?'
      clueSay: 'Tar-ta-ru-ghe. Ve-lo-ci. Quale parola ha il suono di «noci»? Quale quello di «righe»?'
      clueMarks: [tartaru___e, velo___i]
      explanation: "«Tartarughe» ha il suono duro: serve l'H. «Veloci» ha il suono dolce: niente H."
    - id: 118
      type: gapDrag
      instruction: gap-two
      picture: bucket
      prompt: Ecco un sec___io di ___iaccio.
      say: Ecco un secchio di ghiaccio.
      options: [g, ch, c, gh]
      answer: [ch, gh]
      silentOptions: yes
      hint: listen-two
      wrongHints: { g: which-letter, c: which-letter }
      clue: 'Quale parola ha il suono di «ghianda»? Quale quello di «occhio»?'
      clueSay: 'Sec-chio. Ghiac-cio. Quale parola ha il suono di «ghianda»? Quale quello di «occhio»?'
      clueMarks: [sec___io, ___iaccio]
      explanation: "«Secchio» e «ghiaccio» hanno il suono duro prima della I: serve l'H."
    - id: 119
      type: syllable
      instruction: order-syllables
      picture: fork-and-knife
      say: Forchetta.
      options: [cet, ta, for, chet]
      answer: [for, chet, ta]
      silentOptions: yes
      hint: syllables
      wrongHints: { cet: hard-soft }
      clue: Il suono è quello di «cesto» o di «anche»?
      clueSay: For-chet-ta. Il suono è quello di cesto o di anche?
      explanation: "«Forchetta» ha il suono duro: tra la C e la E serve l'H."
    - id: 120
      type: syllable
      instruction: order-syllables
      picture: blossom
      say: Margherita.
      options: [ri, ge, mar, ta, ghe]
      answer: [mar, ghe, ri, ta]
      silentOptions: yes
      hint: syllables
      wrongHints: { ge: hard-soft }
      clue: Il suono è quello di «gesso» o di «alghe»?
      clueSay: Mar-ghe-ri-ta. Il suono è quello di gesso o di alghe?
      explanation: "«Margherita» ha il suono duro: tra la G e la E serve l'H."
    - id: 121
      type: syllable
      instruction: order-syllables
      picture: baby-chick
      say: Pulcino.
      options: [chi, no, pul, ci]
      answer: [pul, ci, no]
      silentOptions: yes
      hint: syllables
      wrongHints: { chi: hard-soft }
      clue: Il suono è quello di «cibo» o di «chicco»?
      clueSay: Pul-ci-no. Il suono è quello di cibo o di chicco?
      explanation: '«Pulcino» ha il suono dolce: si scrive senza H.'
    - id: 122
      type: syllable
      instruction: order-syllables
      picture: sunflower
      say: Girasole.
      options: [so, ghi, le, gi, ra]
      answer: [gi, ra, so, le]
      silentOptions: yes
      hint: syllables
      wrongHints: { ghi: hard-soft }
      clue: Il suono è quello di «gita» o di «aghi»?
      clueSay: Gi-ra-so-le. Il suono è quello di gita o di aghi?
      explanation: '«Girasole» ha il suono dolce: si scrive senza H.'
    - id: 123
      type: syllable
      instruction: order-syllables
      picture: glasses
      say: Occhiali.
      options: [cia, li, chia, oc]
      answer: [oc, chia, li]
      silentOptions: yes
      hint: syllables
      wrongHints: { cia: hard-soft }
      clue: Il suono è quello di «faccia» o di «macchia»?
      clueSay: Oc-chia-li. Il suono è quello di faccia o di macchia?
      explanation: "«Occhiali» ha il suono duro: tra la C e la I serve l'H."
    - id: 124
      type: sort
      instruction: sort-words
      prompt: Il suono è dolce o duro?
      groups: [Suono dolce, Suono duro]
      options: [dolci, maghi, fuochi, angelo]
      answer: [dolci, angelo]
      hint: hard-soft
      clue: "«Dolci», «maghi»: in quale c'è l'H che fa il suono duro?"
      clueSay: Dol-ci. Ma-ghi. In quale c'è l'acca che fa il suono duro?
      clueMarks: [dolci, maghi]
      explanation: Dolci e angelo hanno il suono dolce. Maghi e fuochi, con l'H, hanno il suono duro.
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
      wrongHints: { ni: compare-gn }
      clue: Il suono è quello di «genio» o di «bagno»?
      clueSay: Ra-gno. Il suono è quello di genio o di bagno?
      clueMarks: [ra___o]
      explanation: '«Ragno» ha il suono di «bagno», non quello di «genio»: si scrive con GN.'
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
      wrongHints: { li: compare-gli }
      clue: Il suono è quello di «Italia» o di «figlio»?
      clueSay: Co-ni-glio. Il suono è quello di Italia o di figlio?
      clueMarks: [coni___o]
      explanation: '«Coniglio» ha il suono di «figlio», non quello di «Italia»: si scrive con GLI.'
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
      wrongHints: { s: compare-sc }
      clue: Il suono è quello di «sì» o di «sci»?
      clueSay: Scim-mia. Il suono è quello di sì o di sci?
      clueMarks: [___immia]
      explanation: '«Scimmia» comincia con il suono di «sci», non con quello di «sì»: si scrive con SC.'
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
      wrongHints: { ni: compare-gn }
      clue: Il suono è quello di «Stefania» o di «lavagna»?
      clueSay: Ca-sta-gna. Il suono è quello di Stefania o di lavagna?
      clueMarks: [casta___a]
      explanation: '«Castagna» ha il suono di «lavagna»: si scrive con GN, senza la I.'
    - id: 205
      type: gapDrag
      instruction: gap-spelling
      prompt: Condisco l'insalata con l'o___o.
      say: Condisco l'insalata con l'olio.
      options: [li, gli]
      answer: li
      silentOptions: yes
      hint: listen
      wrongHints: { gli: compare-gli }
      clue: Il suono è quello di «Giulio» o di «aglio»?
      clueSay: O-lio. Il suono è quello di Giulio o di aglio?
      clueMarks: [o___o]
      explanation: '«Olio» ha il suono di «Giulio», non quello di «aglio»: si scrive con LI.'
    - id: 206
      type: gapDrag
      instruction: gap-spelling
      prompt: La cer___era della giacca è rotta.
      say: La cerniera della giacca è rotta.
      options: [gn, ni]
      answer: ni
      silentOptions: yes
      hint: listen
      wrongHints: { gn: compare-gn }
      clue: Il suono è quello di «paniere» o di «agnello»?
      clueSay: Cer-nie-ra. Il suono è quello di paniere o di agnello?
      clueMarks: [cer___era]
      explanation: '«Cerniera» ha il suono di «paniere», non quello di «agnello»: si scrive con NI.'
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
      wrongHints: { n: before-pb }
      clue: Dopo lo spazio c'è una B, come in «gamba».
      clueMarks: [o___<b>rello]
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
      wrongHints: { n: before-pb }
      clue: Dopo lo spazio c'è una P, come in «tempo».
      clueMarks: [ca___<p>ana]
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
      wrongHints: { folia: compare-gli }
      clue: Il suono è quello di «Italia» o di «maglia»?
      clueSay: Fo-glia. Il suono è quello di Italia o di maglia?
      explanation: '«Foglia» ha il suono di «maglia», non quello di «Italia»: si scrive con GLI.'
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
      wrongHints: { conchilia: compare-gli }
      clue: Il suono è quello di «Emilia» o di «figlia»?
      clueSay: Con-chi-glia. Il suono è quello di Emilia o di figlia?
      explanation: '«Conchiglia» ha il suono di «figlia», non quello di «Emilia»: si scrive con GLI.'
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
      wrongHints: { montania: compare-gn }
      clue: Il suono è quello di «Germania» o di «lavagna»?
      clueSay: Mon-ta-gna. Il suono è quello di Germania o di lavagna?
      explanation: '«Montagna» ha il suono di «lavagna», non quello di «Germania»: si scrive con GN.'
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
      clue: Il suono è quello di «scala» o di «lascia»?
      clueSay: Sciar-pa. Il suono è quello di scala o di lascia?
      explanation: '«Sciarpa» ha il suono dolce: serve la I. Senza la I si legge «scarpa».'
    - id: 213
      type: gapDrag
      instruction: gap-two
      picture: microphone
      prompt: Il ba___bino ca___ta.
      say: Il bambino canta.
      options: [n, m]
      answer: [m, n]
      silentOptions: yes
      hint: each-gap
      wrongHints: { n: before-pb, m: before-pb }
      clue: Confronta la prima parola con «gamba», l'altra con «dente».
      clueSay: Bam-bi-no. Can-ta. Dopo quale spazio vedi una P o una B?
      clueMarks: [ba___<b>ino, ca___<t>a]
      explanation: In «bambino» prima della B va la M. In «canta» prima della T va la N.
    - id: 214
      type: gapDrag
      instruction: gap-two
      picture: tent
      prompt: La te___da è nel ca___po.
      say: La tenda è nel campo.
      options: [n, m]
      answer: [n, m]
      silentOptions: yes
      hint: each-gap
      wrongHints: { n: before-pb, m: before-pb }
      clue: Confronta la prima parola con «mondo», l'altra con «tempo».
      clueSay: Ten-da. Cam-po. Dopo quale spazio vedi una P o una B?
      clueMarks: [te___<d>a, ca___<p>o]
      explanation: In «tenda» prima della D va la N. In «campo» prima della P va la M.
    - id: 215
      type: gapDrag
      instruction: gap-two
      picture: trumpet
      prompt: Suono se___pre la tro___ba.
      say: Suono sempre la tromba.
      options: [m, n, m]
      answer: [m, m]
      silentOptions: yes
      hint: each-gap
      wrongHints: { n: before-pb }
      clue: Dopo gli spazi ci sono P e B, come in «tempo» e «gamba».
      clueSay: Sem-pre, come tempo. Trom-ba, come gamba.
      clueMarks: [se___<p>re, tro___<b>a]
      explanation: In «sempre» prima della P va la M. In «tromba» prima della B va la M.
    - id: 216
      type: gapDrag
      instruction: gap-two
      prompt: Il po___piere sale sul po___te.
      say: Il pompiere sale sul ponte.
      options: [n, m]
      answer: [m, n]
      silentOptions: yes
      hint: each-gap
      wrongHints: { n: before-pb, m: before-pb }
      clue: Confronta la prima parola con «lampo», l'altra con «vento».
      clueSay: Pom-pie-re. Pon-te. Dopo quale spazio vedi una P o una B?
      clueMarks: [po___<p>iere, po___<t>e]
      explanation: In «pompiere» prima della P va la M. In «ponte» prima della T va la N.
    - id: 217
      type: sort
      instruction: sort-words
      prompt: Manca la M o la N?
      say: Manca la M o la N? Gamba, dente, tempo, mondo.
      groups: [Con M, Con N]
      options: [ga___ba, de___te, te___po, mo___do]
      answer: [ga___ba, te___po]
      silentOptions: yes
      hint: each-gap
      clue: "Pensa a «bambola» e a «ponte»: che cosa c'è prima di B e di T?"
      clueMarks: [ga___<b>a, de___<t>e]
      explanation: In «gamba» e «tempo» la M sta prima di B e P. «Dente» e «mondo» hanno la N.
    - id: 218
      type: sort
      instruction: sort-words
      prompt: Manca la M o la N?
      say: Manca la M o la N? Banco, lampo, vento, fungo.
      groups: [Con M, Con N]
      options: [ba___co, la___po, ve___to, fu___go]
      answer: [la___po]
      silentOptions: yes
      hint: each-gap
      clue: "Pensa a «campo» e a «bianco»: che cosa c'è prima di P e di C?"
      clueMarks: [ba___<c>o, la___<p>o]
      explanation: In «lampo» la M sta prima della P. «Banco», «vento» e «fungo» hanno la N.
    - id: 219
      type: syllable
      instruction: order-syllables
      picture: drum
      say: Tamburo.
      options: [tan, ro, tam, bu]
      answer: [tam, bu, ro]
      silentOptions: yes
      hint: second-syllable
      wrongHints: { tan: before-pb }
      clue: In mezzo senti una B, come in «gamba».
      clueSay: Tam-bu-ro. In mezzo senti una B, come in «gamba».
      explanation: "In «tamburo» c'è una B: prima della B si scrive la M."
    - id: 220
      type: syllable
      instruction: order-syllables
      picture: light-bulb
      say: Lampadina.
      options: [di, lan, na, lam, pa]
      answer: [lam, pa, di, na]
      silentOptions: yes
      hint: second-syllable
      wrongHints: { lan: before-pb }
      clue: Dopo la prima sillaba senti una P, come in «tempo».
      clueSay: Lam-pa-di-na. Dopo la prima sillaba senti una P, come in «tempo».
      explanation: "In «lampadina» c'è una P: prima della P si scrive la M."
    - id: 221
      type: syllable
      instruction: order-syllables
      picture: candle
      say: Candela.
      options: [de, cam, la, can]
      answer: [can, de, la]
      silentOptions: yes
      hint: second-syllable
      wrongHints: { cam: before-pb }
      clue: In mezzo senti una D, come in «mondo».
      clueSay: Can-de-la. In mezzo senti una D, come in «mondo».
      explanation: In «candela» dopo la N c'è una D. La M serve prima di P e B.
    - id: 222
      type: syllable
      instruction: order-syllables
      picture: shrimp
      say: Gambero.
      options: [be, gan, ro, gam]
      answer: [gam, be, ro]
      silentOptions: yes
      hint: second-syllable
      wrongHints: { gan: before-pb }
      clue: In mezzo senti una B, come in «bambola».
      clueSay: Gam-be-ro. In mezzo senti una B, come in «bambola».
      explanation: "In «gambero» c'è una B: prima della B si scrive la M."
    - id: 223
      type: gapDrag
      instruction: gap-two
      prompt: La colo___ba beve nello sta___o.
      say: La colomba beve nello stagno.
      options: [ni, m, gn, n]
      answer: [m, gn]
      silentOptions: yes
      hint: two-tests
      wrongHints: { ni: compare-gn }
      clue: Nella prima parola c'è una B. L'altra è come «genio» o «sogno»?
      clueSay: "Co-lom-ba: c'è una B. Sta-gno: è come genio o come sogno?"
      clueMarks: [colo___ba, sta___o]
      explanation: In «colomba» prima della B va la M. «Stagno» ha GN, come «sogno».
    - id: 224
      type: gapDrag
      instruction: gap-two
      prompt: Co___pro una ma___a di lana.
      say: Compro una maglia di lana.
      options: [gli, n, li, m]
      answer: [m, gli]
      silentOptions: yes
      hint: two-tests
      wrongHints: { n: before-pb, li: compare-gli }
      clue: Nella prima parola c'è una P. L'altra è come «Italia» o «figlia»?
      clueSay: "Com-pro: c'è una P. Ma-glia: è come Italia o come figlia?"
      clueMarks: [Co___pro, ma___a]
      explanation: In «compro» prima della P va la M. «Maglia» ha GLI, come «figlio».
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
      hint: vowel-after
      wrongHints: { cu: usual, cqu: water-family }
      clue: 'Dopo la U senti una A. La parola viene da «acqua»?'
      clueSay: 'Qua-der-no. Dopo la U senti una A. La parola viene da «acqua»?'
      clueMarks: [___aderno]
      explanation: "In «quaderno» dopo la U c'è la A: si scrive con QU, come «quadro»."
    - id: 302
      type: gapDrag
      instruction: gap-spelling
      picture: red-heart
      prompt: Disegno un ___ore rosso.
      say: Disegno un cuore rosso.
      options: [cu, qu, cqu]
      answer: cu
      silentOptions: yes
      hint: vowel-after
      wrongHints: { qu: special, cqu: water-family }
      clue: Dopo la U senti una O, come in «cuoio».
      clueSay: Cuo-re. Dopo la U senti una O, come in «cuoio».
      clueMarks: [___ore]
      explanation: "In «cuore» dopo la U c'è la O. È una parola speciale: si scrive con CU."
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
      clue: 'È una vasca per i pesci: di che cosa è piena?'
      clueSay: 'Ac-qua-rio. È una vasca per i pesci: di che cosa è piena?'
      clueMarks: [a___ario]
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
      hint: vowel-after
      wrongHints: { qu: special, cqu: water-family }
      clue: Dopo la U senti una O, come in «cuocere».
      clueSay: Scuo-la. Dopo la U senti una O, come in «cuocere».
      clueMarks: [s___ola]
      explanation: "In «scuola» dopo la U c'è la O. È una parola speciale: si scrive con CU."
    - id: 305
      type: gapDrag
      instruction: gap-spelling
      picture: eagle
      prompt: L'a___ila vola in alto.
      say: L'aquila vola in alto.
      options: [qu, cqu, cu]
      answer: qu
      silentOptions: yes
      hint: vowel-after
      wrongHints:
        cqu: water-family
        cu: usual
      clue: È un uccello. Il suo nome viene da «acqua»?
      clueSay: A-qui-la. È un uccello. Il suo nome viene da «acqua»?
      clueMarks: [a___ila]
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
      clue: È un animale. Il suo nome viene da «scienza»?
      clueSay: Pe-sce. È un animale. Il suo nome viene da «scienza»?
      clueMarks: [pe___]
      explanation: '«Pesce» non è della famiglia di «scienza»: si scrive con SCE, senza la I.'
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
      clue: Fa esperimenti. Da quale parola viene il suo nome?
      clueSay: Scien-zia-ta. Lei studia la scienza. È la stessa famiglia?
      clueMarks: [___nziata]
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
      clue: Sale e scende. Il suo nome viene da «scienza»?
      clueSay: A-scen-so-re. Sale e scende. Il suo nome viene da «scienza»?
      clueMarks: [a___nsore]
      explanation: '«Ascensore» non è della famiglia di «scienza»: si scrive con SCE, senza la I.'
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
      wrongHints: { quoco: vowel-after }
      clue: 'Il suo nome è della famiglia di «cuocere»?'
      clueSay: 'Cuo-co. Il suo nome è della famiglia di «cuocere»?'
      explanation: "In «cuoco» dopo la U c'è la O. È una parola speciale: si scrive con CU."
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
      wrongHints: { aquazzone: usual }
      clue: Che cosa cade dal cielo quando piove?
      clueSay: Ac-quaz-zo-ne. Che cosa cade dal cielo quando piove?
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
      clue: 'Scorre tra i sassi. Il suo nome viene da «scienza»?'
      clueSay: 'Ru-scel-lo. Scorre tra i sassi. Il suo nome viene da «scienza»?'
      explanation: '«Ruscello» non è della famiglia di «scienza»: si scrive con SCE, senza la I.'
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
      hint: vowel-after
      clue: Dopo la U senti una A, come in «quattro».
      clueSay: Qua-dra-to. Dopo la U senti una A, come in «quattro».
      explanation: "In «quadrato» dopo la U c'è la A: si scrive con QU, come «quattro»."
    - id: 313
      type: gapDrag
      instruction: gap-two
      picture: shark
      prompt: Lo s___alo vive nell'a___a.
      say: Lo squalo vive nell'acqua.
      options: [cqu, cu, qu]
      answer: [qu, cqu]
      silentOptions: yes
      hint: one-special
      wrongHints: { cu: usual }
      clue: 'Quale delle due parole è della famiglia di «acquedotto»?'
      clueSay: 'Squa-lo. Ac-qua. Quale delle due parole è della famiglia di «acquedotto»?'
      clueMarks: [s___alo, a___a]
      explanation: '«Squalo» ha QU, come «quadro». «Acqua» è una parola speciale: ha CQU.'
    - id: 314
      type: gapDrag
      instruction: gap-two
      picture: cook
      prompt: Il ___oco ha ___attro pentole.
      say: Il cuoco ha quattro pentole.
      options: [qu, cqu, cu]
      answer: [cu, qu]
      silentOptions: yes
      hint: vowel-after
      wrongHints: { cqu: water-family }
      clue: "Dopo la U senti una O nella prima parola e una A nell'altra."
      clueSay: Cuo-co. Quat-tro. Dopo la U senti una O nella prima parola e una A nell'altra.
      clueMarks: [___oco, ___attro]
      explanation: '«Cuoco», con la O, è una parola speciale: ha CU. «Quattro», con la A, ha QU.'
    - id: 315
      type: gapDrag
      instruction: gap-two
      prompt: Ho cin___e cinture di ___oio.
      say: Ho cinque cinture di cuoio.
      options: [cu, qu, cqu]
      answer: [qu, cu]
      silentOptions: yes
      hint: vowel-after
      wrongHints: { cqu: water-family }
      clue: "Dopo la U senti una E nella prima parola e una O nell'altra."
      clueSay: Cin-que. Cuo-io. Dopo la U senti una E nella prima parola e una O nell'altra.
      clueMarks: [cin___e, ___oio]
      explanation: '«Cinque», con la E, ha QU. «Cuoio», con la O, è una parola speciale: ha CU.'
    - id: 316
      type: gapDrag
      instruction: gap-two
      prompt: Dipingo un ___adro con gli a___erelli.
      say: Dipingo un quadro con gli acquerelli.
      options: [cqu, qu, cu]
      answer: [qu, cqu]
      silentOptions: yes
      hint: one-special
      wrongHints: { cu: usual }
      clue: 'La seconda parola indica dei colori. Con che cosa li bagni?'
      clueSay: 'Qua-dro. Ac-que-rel-li. La seconda parola indica dei colori. Con che cosa li bagni?'
      clueMarks: [___adro, a___erelli]
      explanation: '«Quadro», con la A, ha QU. «Acquerelli» è della famiglia di «acqua»: ha CQU.'
    - id: 317
      type: gapDrag
      instruction: gap-two
      picture: microscope
      prompt: A s___ola studio ___nze.
      say: A scuola studio scienze.
      options: [sce, cu, scie, qu]
      answer: [cu, scie]
      silentOptions: yes
      hint: vowel-and-family
      wrongHints: { qu: vowel-after }
      clue: "Confronta la prima parola con «cuore», l'altra con «scienziato»."
      clueSay: "Scuo-la. Scien-ze. Confronta la prima parola con «cuore», l'altra con «scienziato»."
      clueMarks: [s___ola, ___nze]
      explanation: '«Scuola» è una parola speciale, con CU. «Scienze» è il plurale di «scienza» e tiene la I.'
    - id: 318
      type: gapDrag
      instruction: gap-two
      picture: kite
      prompt: L'a___ilone ___nde piano.
      say: L'aquilone scende piano.
      options: [scie, qu, sce, cqu]
      answer: [qu, sce]
      silentOptions: yes
      hint: two-families
      wrongHints: { cqu: usual, scie: silent-i }
      clue: "Confronta la prima parola con «aquila», l'altra con «discesa»."
      clueSay: "A-qui-lo-ne. Scen-de. Confronta la prima parola con «aquila», l'altra con «discesa»."
      clueMarks: [a___ilone, ___nde]
      explanation: '«Aquilone» non viene da «acqua»: ha QU. «Scende» non viene da «scienza»: ha SCE.'
    - id: 319
      type: syllable
      instruction: order-syllables
      picture: trophy
      prompt: La mia ___ ha vinto.
      say: La mia squadra ha vinto.
      options: [dra, scua, squa]
      answer: [squa, dra]
      silentOptions: yes
      hint: vowel-after
      clue: 'Dopo la U senti una A, come in «quadro».'
      clueSay: 'Squa-dra. Dopo la U senti una A, come in «quadro».'
      explanation: "In «squadra» dopo la U c'è la A: si scrive con QU."
    - id: 320
      type: syllable
      instruction: order-syllables
      picture: spaghetti
      prompt: Metto la pasta a ___.
      say: Metto la pasta a cuocere.
      options: [ce, quo, re, cuo]
      answer: [cuo, ce, re]
      silentOptions: yes
      hint: family
      wrongHints: { quo: vowel-after }
      clue: 'Questo verbo è della famiglia di «cuoco»?'
      clueSay: 'Cuo-ce-re. Questo verbo è della famiglia di «cuoco»?'
      explanation: '«Cuocere» è della famiglia di «cuoco»: si scrive con CU.'
    - id: 321
      type: syllable
      instruction: order-syllables
      picture: crown
      prompt: Il re ha in mano lo ___.
      say: Il re ha in mano lo scettro.
      options: [sciet, tro, scet]
      answer: [scet, tro]
      silentOptions: yes
      hint: silent-i
      clue: È il bastone del re. Il nome viene da «scienza»?
      clueSay: Scet-tro. È il bastone del re. Il nome viene da «scienza»?
      explanation: '«Scettro» non è della famiglia di «scienza»: si scrive con SCE, senza la I.'
    - id: 322
      type: syllable
      instruction: order-syllables
      picture: frog
      prompt: La rana è un animale ___.
      say: La rana è un animale acquatico.
      options: [ti, a, qua, co, ac]
      answer: [ac, qua, ti, co]
      silentOptions: yes
      hint: family
      wrongHints: { a: usual }
      clue: La rana vive nello stagno. Di che cosa è pieno uno stagno?
      clueSay: Ac-qua-ti-co. Di che cosa è pieno uno stagno?
      explanation: '«Acquatico» è della famiglia di «acqua»: si scrive con CQU.'
    - id: 323
      type: sort
      instruction: sort-words
      prompt: Manca QU o CU?
      say: Manca QU o CU? Quercia, cuore, quindici, scuola.
      groups: [QU, CU]
      options: [___ercia, ___ore, ___indici, s___ola]
      answer: [___ercia, ___indici]
      silentOptions: yes
      hint: vowel-after
      clue: 'Quale parola comincia come «questo»? Quale come «cuoco»?'
      clueMarks: [___<e>rcia, ___<o>re]
      explanation: «Quercia» e «quindici» hanno QU. «Cuore» e «scuola», con la O, sono parole speciali.
    - id: 324
      type: sort
      instruction: sort-words
      prompt: Serve la I?
      say: Serve la I? Discesa, scena, scienziato, crescere.
      groups: ['Senza I: SCE', 'Con I: SCIE']
      options: [di___sa, ___na, ___nziato, cre___re]
      answer: [di___sa, ___na, cre___re]
      silentOptions: yes
      hint: silent-i
      clue: 'Una parola viene da «scendere». Quale viene da «scienza»?'
      clueSay: 'Di-sce-sa. Scien-zia-to. Una parola viene da «scendere». Quale viene da «scienza»?'
      clueMarks: [di___sa, ___nziato]
      explanation: «Scienziato» viene da «scienza» e vuole la I. «Discesa», «scena» e «crescere» no.
