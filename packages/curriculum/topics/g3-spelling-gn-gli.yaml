title: GN e GLI
order: 10
picture: leaf-fluttering-in-wind
restsOn: [g3-spelling, g1-syllables]
rule: Per GN e GLI la lingua si schiaccia sul palato, in alto nella bocca. Per N e L tocca solo con la punta, dietro i denti. Di' la parola lentamente e senti dov'è la lingua.
instructions:
  gap-spelling: Completa la parola.
  gap-two: Completa le due parole.
  build: Costruisci la parola con le sillabe giuste.
hints:
  tongue: "Di' la parola. Nel suono che manca, schiacci la lingua sul palato o usi la punta?"
  like-n: Confronta con «gnomo» e con «nido». Quale dei due suoni senti nello spazio?
  like-l: Confronta con «aglio» e con «olio». Quale dei due suoni senti nello spazio?
  order: "Guarda l'ordine delle lettere: in «gnomo» viene prima la G, in «fungo» prima la N."
  family: 'Pensa alla parola da cui viene questo nome. Il suono resta lo stesso.'
  no-i: 'In «compagnia» la I si sente bene. La senti anche in questo punto della parola?'
  needs-i: 'Senza la I, GL si legge come in «globo». Senti questo suono nella parola?'
  meaning: Leggi la frase con ogni parola. Cambia un suono e cambia anche il significato.
  clap: "Di' la parola a sillabe. Poi leggi le sillabe che si somigliano: quale hai detto?"
  double: 'La doppia ha un suono lungo, come in «panna» e in «palla». Qui è lungo?'
  extra-letter: Con il suono di «gnomo» qui non serve la I. Con quello di «nido» non serve la G.
  hard-gl: Senza la I, GL si legge come in «globo». Senti questo suono nelle due parole?
  tongue-two: "Di' le due parole. In quale schiacci la lingua sul palato? In quale usi la punta?"
  listen-two: 'Prova le scelte negli spazi e rileggi. Le due parole suonano come le hai sentite?'
  hear-i: "Di' la parola lentamente. La lingua si schiaccia sul palato? Subito dopo senti una I?"
  singular: "Di' la parola al singolare. Schiacci la lingua sul palato o usi la punta?"
  l-or-gli: Confronta con «ala» e «maglia». Quale suono senti nella parola che manca?
  l-ll-or-gli: Confronta con «ala», «stalla» e «maglia». Quale suono senti nella parola che manca?
lessons:
  1:
    schema:
      - picture: man-mage
        term: GN
        test: La lingua si schiaccia sul palato, in alto? Prima G, poi N.
        example: '<gn>omo, <gn>occhi'
        say: Gnomo, gnocchi. La lingua si schiaccia sul palato, in alto. Scrivi prima la gi, poi la enne.
      - picture: nest-with-eggs
        term: N
        test: Tocca solo la punta della lingua, dietro i denti?
        example: '<n>ido, ma<n>o'
        say: Nido, mano. Tocca solo la punta della lingua, dietro i denti. Scrivi la enne.
    steps:
      - lapis: 'Dico «nido»: la punta della lingua tocca dietro i denti. Scrivo N.'
        show: '<n>ido'
        picture: nest-with-eggs
        aloud: Nnnido.
      - lapis: 'Ora dico «gnomo»: la lingua si schiaccia in alto, sul palato.'
        show: "nido\n<___>omo"
        picture: man-mage
        aloud: Gno-mo.
      - lapis: 'È un altro suono, e vuole due lettere: prima G, poi N.'
        show: "nido\n<gn>omo"
        picture: man-mage
        aloud: Nido. Gnomo.
    practice:
      lapis: 'Ora prova tu. In «prugna» la lingua è sul palato: metti GN.'
      type: gapDrag
      prompt: Mangio una pru___a.
      say: Mangio una prugna.
      options: [n, ng, gn]
      answer: gn
      silentOptions: yes
      explanation: 'In «prugna» la lingua si schiaccia sul palato: GN.'
  2:
    schema:
      - picture: garlic
        term: GLI
        test: 'La lingua si schiaccia sul palato? Tre lettere: G, L, I.'
        example: a<gli>o, gi<gli>o
        say: 'Aglio, giglio. La lingua si schiaccia sul palato. Scrivi tre lettere: gi, elle, i.'
      - picture: olive
        term: LI
        test: Tocca solo la punta della lingua, dietro i denti?
        example: o<li>o, Ita<li>a
      - picture: deciduous-tree
        term: La famiglia aiuta
        test: Viene da una parola con il suono di «luna»? Scrivi LI.
        example: pa<l>o, pa<li>; me<l>o, me<li>
      - picture: girl
        term: Inizio e nomi di persona
        test: Quasi sempre si scrive LI.
        example: '<li>ana, Ame<li>a'
    steps:
      - lapis: 'Dico «olio»: tocca solo la punta della lingua. Scrivo LI.'
        show: o<li>o
        picture: olive
        aloud: O-lio.
      - lapis: 'Ora dico «aglio»: la lingua si schiaccia sul palato.'
        show: "olio\na<___>o"
        picture: garlic
        aloud: A-glio.
      - lapis: 'Questo suono vuole tre lettere: G, L, I.'
        show: "olio\na<gli>o"
        picture: garlic
        aloud: Olio. Aglio.
    practice:
      lapis: 'Ora prova tu. «Stivali» viene da «stivale» e tiene la L: metti LI.'
      type: gapDrag
      picture: womans-boot
      prompt: 'Piove: metto gli stiva___.'
      say: 'Piove: metto gli stivali.'
      options: [lli, li, gli]
      answer: li
      silentOptions: yes
      explanation: '«Stivali» viene da «stivale» e tiene il suo suono: LI.'
  3:
    schema:
      - picture: man-mage
        term: GN
        test: Lingua sul palato. Prima di A, E, O di solito niente I.
        example: '<gn>omo, pru<gn>a'
      - picture: man-genie
        term: NI
        test: Tocca solo la punta della lingua, poi senti la I.
        example: ge<ni>o, <ni>ente
      - picture: garlic
        term: GLI oppure LI
        test: 'Lingua sul palato: GLI. Solo la punta: LI.'
        example: a<gli>o, o<li>o
      - picture: deciduous-tree
        term: Famiglia e nomi di persona
        test: Da N viene NI, da L viene LI. Nei nomi, di solito NI e LI.
        example: stra<n>o, stra<ni>ero; Ta<ni>a
    steps:
      - lapis: Devo scrivere «straniero». Serve GN oppure NI?
        show: stra<___>ero
        picture: globe-showing-europe-africa
        silent: yes
      - lapis: 'Penso alla sua famiglia: «strano». Tocca solo la punta della lingua.'
        show: "stra<n>o\nstra___ero"
        picture: globe-showing-europe-africa
        silent: yes
      - lapis: La N resta, e dopo sento la I. Scrivo NI.
        show: "stra<n>o\nstra<ni>ero"
        picture: globe-showing-europe-africa
        aloud: Stra-nie-ro.
    practice:
      lapis: 'Ora prova tu. In «vigna» la lingua è sul palato: metti GN, senza la I.'
      type: gapDrag
      picture: grapes
      prompt: L'uva cresce nella vi___a.
      say: L'uva cresce nella vigna.
      options: [gni, ni, gn]
      answer: gn
      silentOptions: yes
      explanation: 'In «vigna» la lingua si schiaccia sul palato: GN.'
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-spelling
      picture: swan
      prompt: Il ci___o nuota nel lago.
      say: Il cigno nuota nel lago.
      options: [gn, n, ng]
      answer: gn
      silentOptions: yes
      hint: tongue
      wrongHints: { n: like-n, ng: order }
      clue: Senti il suono di «vino» o quello di «legno»?
      clueSay: Ci-gno. Senti il suono di vino o quello di legno?
      clueMarks: [ci___o]
      explanation: 'In «cigno» la lingua si schiaccia sul palato, come in «legno»: si scrive GN.'
    - id: 102
      type: gapDrag
      instruction: gap-spelling
      picture: sponge
      prompt: Mi lavo con la spu___a.
      say: Mi lavo con la spugna.
      options: [n, ng, gn]
      answer: gn
      silentOptions: yes
      hint: tongue
      wrongHints: { n: like-n, ng: order }
      clue: Senti il suono di «duna» o quello di «prugna»?
      clueSay: Spu-gna. Senti il suono di duna o quello di prugna?
      clueMarks: [spu___a]
      explanation: 'In «spugna» la lingua si schiaccia sul palato, come in «prugna»: si scrive GN.'
    - id: 103
      type: gapDrag
      instruction: gap-spelling
      picture: mountain
      prompt: Salgo in monta___a.
      say: Salgo in montagna.
      options: [ng, n, gn]
      answer: gn
      silentOptions: yes
      hint: tongue
      wrongHints: { n: like-n, ng: order }
      clue: Senti il suono di «Spagna» o quello di «tana»?
      clueSay: Mon-ta-gna. Senti il suono di Spagna o quello di tana?
      clueMarks: [monta___a]
      explanation: 'In «montagna» la lingua si schiaccia sul palato, come in «Spagna»: si scrive GN.'
    - id: 104
      type: gapDrag
      instruction: gap-spelling
      picture: wood
      prompt: Metto la le___a nel camino.
      say: Metto la legna nel camino.
      options: [n, ng, gn]
      answer: gn
      silentOptions: yes
      hint: tongue
      wrongHints: { n: like-n, ng: order }
      clue: Senti il suono di «insegna» o quello di «cena»?
      clueSay: Le-gna. Senti il suono di insegna o quello di cena?
      clueMarks: [le___a]
      explanation: 'In «legna» la lingua si schiaccia sul palato, come in «insegna»: si scrive GN.'
    - id: 105
      type: gapDrag
      instruction: gap-spelling
      picture: spider
      prompt: Il ra___o ha otto zampe.
      say: Il ragno ha otto zampe.
      options: [ng, n, gn]
      answer: gn
      silentOptions: yes
      hint: tongue
      wrongHints: { n: like-n, ng: order }
      clue: Senti il suono di «mano» o quello di «stagno»?
      clueSay: Ra-gno. Senti il suono di mano o quello di stagno?
      clueMarks: [ra___o]
      explanation: 'In «ragno» la lingua si schiaccia sul palato, come in «stagno»: si scrive GN.'
    - id: 106
      type: gapDrag
      instruction: gap-spelling
      picture: bathtub
      prompt: Faccio il ba___o nella vasca.
      say: Faccio il bagno nella vasca.
      options: [ng, gn, n]
      answer: gn
      silentOptions: yes
      hint: tongue
      wrongHints: { n: like-n, ng: order }
      clue: Senti il suono di «piano» o quello di «stagno»?
      clueSay: Ba-gno. Senti il suono di piano o quello di stagno?
      clueMarks: [ba___o]
      explanation: 'In «bagno» la lingua si schiaccia sul palato, come in «stagno»: si scrive GN.'
    - id: 107
      type: gapDrag
      instruction: gap-spelling
      picture: crayon
      prompt: Coloro il mio dise___o.
      say: Coloro il mio disegno.
      options: [n, gn, ng]
      answer: gn
      silentOptions: yes
      hint: tongue
      wrongHints: { n: like-n, ng: order }
      clue: Senti il suono di «treno» o quello di «legno»?
      clueSay: Di-se-gno. Senti il suono di treno o quello di legno?
      clueMarks: [dise___o]
      explanation: 'In «disegno» la lingua si schiaccia sul palato, come in «legno»: si scrive GN.'
    - id: 108
      type: gapDrag
      instruction: gap-spelling
      picture: crescent-moon
      prompt: Di notte splende la lu___a.
      say: Di notte splende la luna.
      options: [nn, n, gn]
      answer: n
      silentOptions: yes
      hint: tongue
      wrongHints: { gn: like-n, nn: double }
      clue: Senti il suono di «fortuna» o quello di «prugna»?
      clueSay: Lu-na. Senti il suono di fortuna o quello di prugna?
      clueMarks: [lu___a]
      explanation: 'In «luna» usi solo la punta della lingua, come in «fortuna»: si scrive N.'
    - id: 109
      type: gapDrag
      instruction: gap-spelling
      picture: banana
      prompt: Sbuccio una bana___a.
      say: Sbuccio una banana.
      options: [n, gn, nn]
      answer: n
      silentOptions: yes
      hint: tongue
      wrongHints: { gn: like-n, nn: double }
      clue: Senti il suono di «tana» o quello di «Spagna»?
      clueSay: Ba-na-na. Senti il suono di tana o quello di Spagna?
      clueMarks: [bana___a]
      explanation: 'In «banana» usi solo la punta della lingua, come in «tana»: si scrive N.'
    - id: 110
      type: gapDrag
      instruction: gap-spelling
      picture: frog
      prompt: La ra___a salta nel prato.
      say: La rana salta nel prato.
      options: [n, nn, gn]
      answer: n
      silentOptions: yes
      hint: tongue
      wrongHints: { gn: like-n, nn: double }
      clue: Senti il suono di «lasagna» o quello di «lana»?
      clueSay: Ra-na. Senti il suono di lasagna o quello di lana?
      clueMarks: [ra___a]
      explanation: 'In «rana» usi solo la punta della lingua, come in «lana»: si scrive N.'
    - id: 111
      type: gapDrag
      instruction: gap-spelling
      picture: crown
      prompt: Il re porta la coro___a.
      say: Il re porta la corona.
      options: [nn, n, gn]
      answer: n
      silentOptions: yes
      hint: tongue
      wrongHints: { gn: like-n, nn: double }
      clue: Senti il suono di «cicogna» o quello di «zona»?
      clueSay: Co-ro-na. Senti il suono di cicogna o quello di zona?
      clueMarks: [coro___a]
      explanation: 'In «corona» usi solo la punta della lingua, come in «zona»: si scrive N.'
    - id: 112
      type: gapDrag
      instruction: gap-spelling
      picture: whale
      prompt: La bale___a vive nel mare.
      say: La balena vive nel mare.
      options: [gn, n, nn]
      answer: n
      silentOptions: yes
      hint: tongue
      wrongHints: { gn: like-n, nn: double }
      clue: Senti il suono di «insegna» o quello di «sirena»?
      clueSay: Ba-le-na. Senti il suono di insegna o quello di sirena?
      clueMarks: [bale___a]
      explanation: 'In «balena» usi solo la punta della lingua, come in «sirena»: si scrive N.'
    - id: 113
      type: gapDrag
      instruction: gap-two
      picture: dog
      prompt: Il ca___e beve nello sta___o.
      say: Il cane beve nello stagno.
      options: [gn, ng, n]
      answer: [n, gn]
      silentOptions: yes
      hint: tongue-two
      wrongHints: { ng: order }
      clue: In quale delle due parole senti il suono di «legno»?
      clueSay: Ca-ne. Sta-gno. In quale senti il suono di legno?
      clueMarks: [ca___e, sta___o]
      explanation: '«Stagno» ha il suono di «legno»: GN. In «cane» usi la punta della lingua: N.'
    - id: 114
      type: gapDrag
      instruction: gap-two
      picture: evergreen-tree
      prompt: La pi___a cade dal pi___o.
      say: La pigna cade dal pino.
      options: [gn, n, ng]
      answer: [gn, n]
      silentOptions: yes
      hint: tongue-two
      wrongHints: { ng: order }
      clue: In quale delle due parole senti il suono di «vigna»?
      clueSay: Pi-gna. Pi-no. In quale senti il suono di vigna?
      clueMarks: [pi___a, pi___o]
      explanation: '«Pigna» ha il suono di «vigna»: GN. In «pino» usi la punta della lingua: N.'
    - id: 115
      type: gapDrag
      instruction: gap-two
      picture: ewe
      prompt: L'a___ello ha la la___a bianca.
      say: L'agnello ha la lana bianca.
      options: [gn, n, ng]
      answer: [gn, n]
      silentOptions: yes
      hint: tongue-two
      wrongHints: { ng: order }
      clue: In quale delle due parole senti il suono di «montagne»?
      clueSay: A-gnel-lo. La-na. In quale senti il suono di montagne?
      clueMarks: [a___ello, la___a]
      explanation: '«Agnello» ha il suono di «montagne»: GN. In «lana» usi la punta della lingua: N.'
    - id: 116
      type: gapDrag
      instruction: gap-two
      picture: bell
      prompt: La campa___a suona in campa___a.
      say: La campana suona in campagna.
      options: [gn, ng, n]
      answer: [n, gn]
      silentOptions: yes
      hint: tongue-two
      wrongHints: { ng: order }
      clue: In quale delle due parole senti il suono di «Spagna»?
      clueSay: Cam-pa-na. Cam-pa-gna. In quale senti il suono di Spagna?
      clueMarks: [campa___a, campa___a]
      explanation: '«Campagna» ha il suono di «Spagna»: GN. In «campana» usi la punta della lingua: N.'
    - id: 117
      type: gapDrag
      instruction: gap-two
      picture: ring
      prompt: La si___ora ha un a___ello.
      say: La signora ha un anello.
      options: [ng, gn, n]
      answer: [gn, n]
      silentOptions: yes
      hint: tongue-two
      wrongHints: { ng: order }
      clue: In quale delle due parole senti il suono di «gnocco»?
      clueSay: Si-gno-ra. A-nel-lo. In quale senti il suono di gnocco?
      clueMarks: [si___ora, a___ello]
      explanation: '«Signora» ha il suono di «gnocco»: GN. In «anello» usi la punta della lingua: N.'
    - id: 118
      type: syllable
      instruction: build
      picture: chestnut
      prompt: Nel riccio trovo una ___.
      say: Nel riccio trovo una castagna.
      options: [na, ca, nga, sta, gna]
      answer: [ca, sta, gna]
      silentOptions: yes
      hint: clap
      wrongHints: { nga: order }
      clue: Senti il suono di «lasagna» o quello di «collana»?
      clueSay: Ca-sta-gna. Senti il suono di lasagna o quello di collana?
      explanation: 'In «castagna» la lingua si schiaccia sul palato, come in «lasagna»: si scrive GN.'
    - id: 119
      type: syllable
      instruction: build
      picture: woman-teacher
      prompt: La maestra scrive alla ___.
      say: La maestra scrive alla lavagna.
      options: [va, la, nga, gna, na]
      answer: [la, va, gna]
      silentOptions: yes
      hint: clap
      wrongHints: { nga: order }
      clue: Senti il suono di «Spagna» o quello di «fontana»?
      clueSay: La-va-gna. Senti il suono di Spagna o quello di fontana?
      explanation: 'In «lavagna» la lingua si schiaccia sul palato, come in «Spagna»: si scrive GN.'
    - id: 120
      type: syllable
      instruction: build
      picture: sleeping-face
      prompt: Dormo e faccio un bel ___.
      say: Dormo e faccio un bel sogno.
      options: [gno, no, ngo, so]
      answer: [so, gno]
      silentOptions: yes
      hint: clap
      wrongHints: { ngo: order }
      clue: Senti il suono di «dono» o quello di «bisogno»?
      clueSay: So-gno. Senti il suono di dono o quello di bisogno?
      explanation: 'In «sogno» la lingua si schiaccia sul palato, come in «bisogno»: si scrive GN.'
    - id: 121
      type: syllable
      instruction: build
      picture: chicken
      prompt: La ___ fa le uova.
      say: La gallina fa le uova.
      options: [gna, gal, li, na]
      answer: [gal, li, na]
      silentOptions: yes
      hint: clap
      clue: Senti il suono di «vigna» o quello di «cucina»?
      clueSay: Gal-li-na. Senti il suono di vigna o quello di cucina?
      explanation: 'In «gallina» usi solo la punta della lingua, come in «cucina»: si scrive N.'
    - id: 122
      type: syllable
      instruction: build
      picture: raised-fist
      prompt: Chiudo la mano a ___.
      say: Chiudo la mano a pugno.
      options: [gno, ngo, no, pu]
      answer: [pu, gno]
      silentOptions: yes
      hint: clap
      wrongHints: { ngo: order }
      clue: Senti il suono di «bruno» o quello di «giugno»?
      clueSay: Pu-gno. Senti il suono di bruno o quello di giugno?
      explanation: 'In «pugno» la lingua si schiaccia sul palato, come in «giugno»: si scrive GN.'
    - id: 123
      type: syllable
      instruction: build
      picture: soap
      prompt: Mi lavo con il ___.
      say: Mi lavo con il sapone.
      options: [po, ne, sa, gne]
      answer: [sa, po, ne]
      silentOptions: yes
      hint: clap
      clue: Senti il suono di «leone» o quello di «cicogne»?
      clueSay: Sa-po-ne. Senti il suono di leone o quello di cicogne?
      explanation: 'In «sapone» usi solo la punta della lingua, come in «leone»: si scrive N.'
    - id: 124
      type: syllable
      instruction: build
      picture: spider-web
      prompt: Il ragno tesse la ___.
      say: Il ragno tesse la ragnatela.
      options: [te, na, la, ra, gna]
      answer: [ra, gna, te, la]
      silentOptions: yes
      hint: clap
      clue: Senti il suono di «lasagna» o quello di «tana»?
      clueSay: Ra-gna-te-la. Senti il suono di lasagna o quello di tana?
      explanation: 'In «ragnatela» la lingua si schiaccia sul palato, come in «lasagna»: si scrive GN.'
  2:
    - id: 201
      type: gapDrag
      instruction: gap-spelling
      picture: fallen-leaf
      prompt: Dall'albero cade una fo___a.
      say: Dall'albero cade una foglia.
      options: [gli, gl, li]
      answer: gli
      silentOptions: yes
      hint: tongue
      wrongHints: { li: like-l, gl: needs-i }
      clue: Senti il suono di «Italia» o quello di «voglia»?
      clueSay: Fo-glia. Senti il suono di Italia o quello di voglia?
      clueMarks: [fo___a]
      explanation: 'In «foglia» la lingua si schiaccia sul palato, come in «voglia»: si scrive GLI.'
    - id: 202
      type: gapDrag
      instruction: gap-spelling
      picture: rabbit
      prompt: Il coni___o mangia la carota.
      say: Il coniglio mangia la carota.
      options: [li, gli, gl]
      answer: gli
      silentOptions: yes
      hint: tongue
      wrongHints: { li: like-l, gl: needs-i }
      clue: Senti il suono di «Emilio» o quello di «consiglio»?
      clueSay: Co-ni-glio. Senti il suono di Emilio o quello di consiglio?
      clueMarks: [coni___o]
      explanation: 'In «coniglio» la lingua si schiaccia sul palato, come in «consiglio»: si scrive GLI.'
    - id: 203
      type: gapDrag
      instruction: gap-spelling
      picture: alarm-clock
      prompt: Alle sette suona la sve___a.
      say: Alle sette suona la sveglia.
      options: [li, gl, gli]
      answer: gli
      silentOptions: yes
      hint: tongue
      wrongHints: { li: like-l, gl: needs-i }
      clue: Senti il suono di «teglia» o quello di «Amelia»?
      clueSay: Sve-glia. Senti il suono di teglia o quello di Amelia?
      clueMarks: [sve___a]
      explanation: 'In «sveglia» la lingua si schiaccia sul palato, come in «teglia»: si scrive GLI.'
    - id: 204
      type: gapDrag
      instruction: gap-spelling
      picture: t-shirt
      prompt: Indosso una ma___etta verde.
      say: Indosso una maglietta verde.
      options: [li, gl, gli]
      answer: gli
      silentOptions: yes
      hint: tongue
      wrongHints: { li: like-l, gl: needs-i }
      clue: Senti il suono di «foglietto» o quello di «lieto»?
      clueSay: Ma-gliet-ta. Senti il suono di foglietto o quello di lieto?
      clueMarks: [ma___etta]
      explanation: 'In «maglietta» la lingua si schiaccia sul palato, come in «foglietto»: si scrive GLI.'
    - id: 205
      type: gapDrag
      instruction: gap-spelling
      picture: spiral-shell
      prompt: Trovo una conchi___a al mare.
      say: Trovo una conchiglia al mare.
      options: [li, gl, gli]
      answer: gli
      silentOptions: yes
      hint: tongue
      wrongHints: { li: like-l, gl: needs-i }
      clue: Senti il suono di «Emilia» o quello di «griglia»?
      clueSay: Con-chi-glia. Senti il suono di Emilia o quello di griglia?
      clueMarks: [conchi___a]
      explanation: 'In «conchiglia» la lingua si schiaccia sul palato, come in «griglia»: si scrive GLI.'
    - id: 206
      type: gapDrag
      instruction: gap-spelling
      picture: scissors
      prompt: Ta___o la carta con le forbici.
      say: Taglio la carta con le forbici.
      options: [gli, gl, li]
      answer: gli
      silentOptions: yes
      hint: tongue
      wrongHints: { li: like-l, gl: needs-i }
      clue: Senti il suono di «olio» o quello di «sbaglio»?
      clueSay: Ta-glio. Senti il suono di olio o quello di sbaglio?
      clueMarks: [Ta___o]
      explanation: 'In «taglio» la lingua si schiaccia sul palato, come in «sbaglio»: si scrive GLI.'
    - id: 207
      type: gapDrag
      instruction: gap-spelling
      picture: page-facing-up x3
      prompt: Sul banco ci sono tre fo___.
      say: Sul banco ci sono tre fogli.
      options: [gl, gli, li]
      answer: gli
      silentOptions: yes
      hint: singular
      wrongHints: { li: like-l, gl: needs-i }
      clue: Pensa a uno solo. Finisce come «aglio» o come «olio»?
      clueSay: Fo-gli. Uno solo è un foglio. Finisce come aglio o come olio?
      clueMarks: [fo___]
      explanation: '«Fogli» è il plurale di «foglio» e ha lo stesso suono: si scrive GLI.'
    - id: 208
      type: gapDrag
      instruction: gap-spelling
      picture: sailboat
      prompt: Il ve___ero va sul mare.
      say: Il veliero va sul mare.
      options: [gli, lli, li]
      answer: li
      silentOptions: yes
      hint: family
      wrongHints: { gli: like-l, lli: double }
      clue: Viene da «vela». In «vela» senti il suono di «aglio»?
      clueSay: Ve-lie-ro. Viene da vela. In vela senti il suono di aglio?
      clueMarks: [ve___ero]
      explanation: '«Veliero» viene da «vela», che non ha il suono di «aglio»: si scrive LI.'
    - id: 209
      type: gapDrag
      instruction: gap-spelling
      picture: salt
      prompt: Il sale è nella sa___era.
      say: Il sale è nella saliera.
      options: [gli, li, lli]
      answer: li
      silentOptions: yes
      hint: family
      wrongHints: { gli: like-l, lli: double }
      clue: Viene da «sale». In «sale» senti il suono di «aglio»?
      clueSay: Sa-lie-ra. Viene da sale. In sale senti il suono di aglio?
      clueMarks: [sa___era]
      explanation: '«Saliera» viene da «sale», che non ha il suono di «aglio»: si scrive LI.'
    - id: 210
      type: gapDrag
      instruction: gap-spelling
      picture: thread
      prompt: Cucio con due fi___ colorati.
      say: Cucio con due fili colorati.
      options: [li, gli, lli]
      answer: li
      silentOptions: yes
      hint: singular
      wrongHints: { gli: like-l, lli: double }
      clue: Uno solo è un «filo». In «filo» senti il suono di «aglio»?
      clueSay: Fi-li. Uno solo è un filo. In filo senti il suono di aglio?
      clueMarks: [fi___]
      explanation: '«Fili» è il plurale di «filo», che non ha il suono di «aglio»: si scrive LI.'
    - id: 211
      type: gapDrag
      instruction: gap-spelling
      picture: bread
      prompt: Nel pane metto il ___evito.
      say: Nel pane metto il lievito.
      options: [li, gli, lli]
      answer: li
      silentOptions: yes
      hint: tongue
      wrongHints: { gli: like-l, lli: double }
      clue: Comincia come «lieto» o con il suono di «aglio»?
      clueSay: Lie-vi-to. Comincia come lieto o con il suono di aglio?
      clueMarks: [___evito]
      explanation: '«Lievito» comincia come «lieto», con la punta della lingua: si scrive LI.'
    - id: 212
      type: gapDrag
      instruction: gap-spelling
      picture: girl
      prompt: La mia amica si chiama Giu___a.
      say: La mia amica si chiama Giulia.
      options: [gli, lli, li]
      answer: li
      silentOptions: yes
      hint: tongue
      wrongHints: { gli: like-l, lli: double }
      clue: È un nome di persona. Finisce come «maglia» o come «Emilia»?
      clueSay: Giu-lia. Finisce come maglia o come Emilia?
      clueMarks: [Giu___a]
      explanation: '«Giulia» è un nome di persona e finisce come «Emilia»: si scrive LI.'
    - id: 213
      type: gapDrag
      instruction: gap-two
      picture: sports-medal
      prompt: Emi___o vince la meda___a.
      say: Emilio vince la medaglia.
      options: [gl, gli, li]
      answer: [li, gli]
      silentOptions: yes
      hint: tongue-two
      wrongHints: { gl: hard-gl }
      clue: In quale delle due parole senti il suono di «maglia»?
      clueSay: E-mi-lio. Me-da-glia. In quale senti il suono di maglia?
      clueMarks: [Emi___o, meda___a]
      explanation: '«Medaglia» ha il suono di «maglia»: GLI. In «Emilio» usi la punta della lingua: LI.'
    - id: 214
      type: gapDrag
      instruction: gap-two
      picture: eagle
      prompt: L'aquila ha a___ e arti___.
      say: L'aquila ha ali e artigli.
      options: [gli, li, gl]
      answer: [li, gli]
      silentOptions: yes
      hint: tongue-two
      wrongHints: { gl: hard-gl }
      clue: In quale delle due parole senti il suono di «conigli»?
      clueSay: A-li. Ar-ti-gli. In quale senti il suono di conigli?
      clueMarks: [a___, arti___]
      explanation: '«Artigli» ha il suono di «conigli»: GLI. In «ali» usi la punta della lingua: LI.'
    - id: 215
      type: gapDrag
      instruction: gap-two
      prompt: Il cava___ere ha un fi___o.
      say: Il cavaliere ha un figlio.
      options: [gli, li, gl]
      answer: [li, gli]
      silentOptions: yes
      hint: tongue-two
      wrongHints: { gl: hard-gl }
      clue: In quale delle due parole senti il suono di «consiglio»?
      clueSay: Ca-va-lie-re. Fi-glio. In quale senti il suono di consiglio?
      clueMarks: [cava___ere, fi___o]
      explanation: '«Figlio» ha il suono di «consiglio»: GLI. In «cavaliere» usi la punta della lingua: LI.'
    - id: 216
      type: gapDrag
      instruction: gap-two
      prompt: La fami___a legge i giorna___.
      say: La famiglia legge i giornali.
      options: [li, gl, gli]
      answer: [gli, li]
      silentOptions: yes
      hint: tongue-two
      wrongHints: { gl: hard-gl }
      clue: In quale delle due parole senti il suono di «griglia»?
      clueSay: Fa-mi-glia. Gior-na-li. In quale senti il suono di griglia?
      clueMarks: [fami___a, giorna___]
      explanation: '«Famiglia» ha il suono di «griglia»: GLI. In «giornali» usi la punta della lingua: LI.'
    - id: 217
      type: gapDrag
      instruction: gap-two
      prompt: Ceci___a stende la tova___a.
      say: Cecilia stende la tovaglia.
      options: [gli, gl, li]
      answer: [li, gli]
      silentOptions: yes
      hint: tongue-two
      wrongHints: { gl: hard-gl }
      clue: In quale delle due parole senti il suono di «voglia»?
      clueSay: Ce-ci-lia. To-va-glia. In quale senti il suono di voglia?
      clueMarks: [Ceci___a, tova___a]
      explanation: '«Tovaglia» ha il suono di «voglia»: GLI. In «Cecilia» usi la punta della lingua: LI.'
    - id: 218
      type: syllable
      instruction: build
      prompt: Verso l'acqua dalla ___.
      say: Verso l'acqua dalla bottiglia.
      options: [glia, ti, bot, gla, lia]
      answer: [bot, ti, glia]
      silentOptions: yes
      hint: clap
      wrongHints: { gla: needs-i }
      clue: Senti il suono di «griglia» o quello di «Sicilia»?
      clueSay: Bot-ti-glia. Senti il suono di griglia o quello di Sicilia?
      explanation: 'In «bottiglia» la lingua si schiaccia sul palato, come in «griglia»: si scrive GLI.'
    - id: 219
      type: syllable
      instruction: build
      picture: ticket
      prompt: Per il treno serve il ___.
      say: Per il treno serve il biglietto.
      options: [bi, glet, liet, to, gliet]
      answer: [bi, gliet, to]
      silentOptions: yes
      hint: clap
      wrongHints: { glet: needs-i }
      clue: Senti il suono di «foglietto» o quello di «allievo»?
      clueSay: Bi-gliet-to. Senti il suono di foglietto o quello di allievo?
      explanation: 'In «biglietto» la lingua si schiaccia sul palato, come in «foglietto»: si scrive GLI.'
    - id: 220
      type: syllable
      instruction: build
      picture: womans-hat
      prompt: Ho un cappello di ___.
      say: Ho un cappello di paglia.
      options: [glia, pa, gla, lia]
      answer: [pa, glia]
      silentOptions: yes
      hint: clap
      wrongHints: { gla: needs-i }
      clue: Senti il suono di «Italia» o quello di «maglia»?
      clueSay: Pa-glia. Senti il suono di Italia o quello di maglia?
      explanation: 'In «paglia» la lingua si schiaccia sul palato, come in «maglia»: si scrive GLI.'
    - id: 221
      type: syllable
      instruction: build
      picture: candle
      prompt: La candela è sul ___.
      say: La candela è sul candeliere.
      options: [can, re, glie, de, lie]
      answer: [can, de, lie, re]
      silentOptions: yes
      hint: family
      clue: Viene da «candela». In «candela» senti il suono di «aglio»?
      clueSay: Can-de-lie-re. Viene da candela. In candela senti il suono di aglio?
      explanation: '«Candeliere» viene da «candela», che non ha il suono di «aglio»: si scrive LI.'
    - id: 222
      type: choice
      instruction: choose-word
      prompt: Leo e Ada sono i ___ di Sara.
      say: Leo e Ada sono i figli di Sara.
      options: [fogli, fili, figli]
      answer: figli
      silentOptions: yes
      hint: meaning
      wrongHints: { fili: like-l }
      clue: 'La parola che manca finisce come «conigli» o come «chili»?'
      explanation: '«Figli» ha il suono di «aglio»: si scrive con GLI. Senza la G si legge «fili».'
    - id: 223
      type: choice
      instruction: choose-word
      picture: donkey
      prompt: L'asino mangia fieno e ___.
      say: L'asino mangia fieno e paglia.
      options: [pala, palla, paglia]
      answer: paglia
      silentOptions: yes
      hint: meaning
      wrongHints: { palla: l-ll-or-gli, pala: l-ll-or-gli }
      clue: 'È erba secca. La parola finisce come «stalla» o come «maglia»?'
      explanation: 'In «paglia» la lingua si schiaccia sul palato, come in «maglia»: si scrive GLI.'
    - id: 224
      type: choice
      instruction: choose-word
      picture: sailboat
      prompt: La barca ha una ___ bianca.
      say: La barca ha una vela bianca.
      options: [veglia, sveglia, vela]
      answer: vela
      silentOptions: yes
      hint: meaning
      wrongHints: { veglia: l-or-gli, sveglia: l-or-gli }
      clue: È il telo che prende il vento. Finisce come «mela» o «teglia»?
      explanation: La vela prende il vento. «Vela» finisce come «mela», senza il suono di «aglio».
  3:
    - id: 301
      type: gapDrag
      instruction: gap-spelling
      prompt: A giu___o finisce la scuola.
      say: A giugno finisce la scuola.
      options: [gni, ni, gn]
      answer: gn
      silentOptions: yes
      hint: hear-i
      wrongHints: { ni: like-n, gni: no-i }
      clue: Senti il suono di «genio» o quello di «pugno»?
      clueSay: Giu-gno. Senti il suono di genio o quello di pugno?
      clueMarks: [giu___o]
      explanation: '«Giugno» ha il suono di «pugno», con la lingua sul palato: si scrive GN, senza I.'
    - id: 302
      type: gapDrag
      instruction: gap-spelling
      picture: carpentry-saw
      prompt: Il fale___ame usa la sega.
      say: Il falegname usa la sega.
      options: [gni, gn, ni]
      answer: gn
      silentOptions: yes
      hint: hear-i
      wrongHints: { ni: like-n, gni: no-i }
      clue: Senti il suono di «Tania» o quello di «legname»?
      clueSay: Fa-le-gna-me. Senti il suono di Tania o quello di legname?
      clueMarks: [fale___ame]
      explanation: '«Falegname» ha il suono di «legname», con la lingua sul palato: si scrive GN, senza I.'
    - id: 303
      type: gapDrag
      instruction: gap-spelling
      prompt: Metto in forno le lasa___e.
      say: Metto in forno le lasagne.
      options: [gni, gn, ni]
      answer: gn
      silentOptions: yes
      hint: hear-i
      wrongHints: { ni: like-n, gni: no-i }
      clue: Senti il suono di «montagne» o quello di «paniere»?
      clueSay: La-sa-gne. Senti il suono di montagne o quello di paniere?
      clueMarks: [lasa___e]
      explanation: '«Lasagne» ha il suono di «montagne», con la lingua sul palato: si scrive GN, senza I.'
    - id: 304
      type: gapDrag
      instruction: gap-spelling
      prompt: La cico___a fa il nido sul tetto.
      say: La cicogna fa il nido sul tetto.
      options: [gn, ni, gni]
      answer: gn
      silentOptions: yes
      hint: hear-i
      wrongHints: { ni: like-n, gni: no-i }
      clue: Senti il suono di «vergogna» o quello di «Polonia»?
      clueSay: Ci-co-gna. Senti il suono di vergogna o quello di Polonia?
      clueMarks: [cico___a]
      explanation: '«Cicogna» ha il suono di «vergogna», con la lingua sul palato: si scrive GN, senza I.'
    - id: 305
      type: gapDrag
      instruction: gap-spelling
      picture: euro-banknote
      prompt: Pago e chiudo il portafo___o.
      say: Pago e chiudo il portafoglio.
      options: [gli, gl, li]
      answer: gli
      silentOptions: yes
      hint: tongue
      wrongHints: { li: like-l, gl: needs-i }
      clue: Senti il suono di «olio» o quello di «voglio»?
      clueSay: Por-ta-fo-glio. Senti il suono di olio o quello di voglio?
      clueMarks: [portafo___o]
      explanation: 'In «portafoglio» la lingua si schiaccia sul palato, come in «voglio»: si scrive GLI.'
    - id: 306
      type: gapDrag
      instruction: gap-spelling
      picture: rock
      prompt: La nave passa vicino allo sco___o.
      say: La nave passa vicino allo scoglio.
      options: [gli, gl, li]
      answer: gli
      silentOptions: yes
      hint: tongue
      wrongHints: { li: like-l, gl: needs-i }
      clue: Senti il suono di «petrolio» o quello di «voglio»?
      clueSay: Sco-glio. Senti il suono di petrolio o quello di voglio?
      clueMarks: [sco___o]
      explanation: 'In «scoglio» la lingua si schiaccia sul palato, come in «voglio»: si scrive GLI.'
    - id: 307
      type: gapDrag
      instruction: gap-spelling
      picture: rose
      prompt: Il giardi___ere pianta le rose.
      say: Il giardiniere pianta le rose.
      options: [ni, gni, gn]
      answer: ni
      silentOptions: yes
      hint: family
      wrongHints: { gn: like-n, gni: like-n }
      clue: Viene da «giardino». In «giardino» senti il suono di «gnomo»?
      clueSay: Giar-di-nie-re. Viene da giardino. In giardino senti il suono di gnomo?
      clueMarks: [giardi___ere]
      explanation: '«Giardiniere» viene da «giardino», che non ha il suono di «gnomo»: si scrive NI.'
    - id: 308
      type: gapDrag
      instruction: gap-spelling
      picture: basket
      prompt: Metto il pane nel pa___ere.
      say: Metto il pane nel paniere.
      options: [ni, gn, gni]
      answer: ni
      silentOptions: yes
      hint: family
      wrongHints: { gn: like-n, gni: like-n }
      clue: Viene da «pane». In «pane» senti il suono di «gnomo»?
      clueSay: Pa-nie-re. Viene da pane. In pane senti il suono di gnomo?
      clueMarks: [pa___ere]
      explanation: '«Paniere» viene da «pane», che non ha il suono di «gnomo»: si scrive NI.'
    - id: 309
      type: gapDrag
      instruction: gap-spelling
      picture: ring
      prompt: Il gioie___ere vende anelli.
      say: Il gioielliere vende anelli.
      options: [lli, li, gli]
      answer: lli
      silentOptions: yes
      hint: family
      wrongHints: { li: double }
      clue: 'Viene da «gioiello». Senti il suono di «velo», «bello» o «meglio»?'
      clueSay: 'Gio-iel-lie-re. Viene da «gioiello». Senti il suono di «velo», «bello» o «meglio»?'
      clueMarks: [gioie___ere]
      explanation: '«Gioielliere» viene da «gioiello» e tiene la doppia L: si scrive LLI.'
    - id: 310
      type: gapDrag
      instruction: gap-spelling
      picture: boy
      prompt: Mio cugino si chiama Anto___o.
      say: Mio cugino si chiama Antonio.
      options: [gni, gn, ni]
      answer: ni
      silentOptions: yes
      hint: tongue
      wrongHints: { gn: like-n, gni: like-n }
      clue: È un nome di persona. Finisce come «genio» o come «sogno»?
      clueSay: An-to-nio. Finisce come genio o come sogno?
      clueMarks: [Anto___o]
      explanation: '«Antonio» è un nome di persona e finisce come «genio»: si scrive NI.'
    - id: 311
      type: gapDrag
      instruction: gap-spelling
      picture: lion
      prompt: Il leone ha una folta cri___era.
      say: Il leone ha una folta criniera.
      options: [ni, gni, gn]
      answer: ni
      silentOptions: yes
      hint: tongue
      wrongHints: { gn: like-n, gni: like-n }
      clue: Senti il suono di «agnello» o quello di «niente»?
      clueSay: Cri-nie-ra. Senti il suono di agnello o quello di niente?
      clueMarks: [cri___era]
      explanation: 'In «criniera» usi solo la punta della lingua, come in «niente»: si scrive NI.'
    - id: 312
      type: gapDrag
      instruction: gap-spelling
      prompt: In cielo vedo un mi___one di stelle.
      say: In cielo vedo un milione di stelle.
      options: [gli, li, lli]
      answer: li
      silentOptions: yes
      hint: tongue
      wrongHints: { gli: like-l, lli: double }
      clue: Senti il suono di «aglio» o quello di «olio»?
      clueSay: Mi-lio-ne. Senti il suono di aglio o quello di olio?
      clueMarks: [mi___one]
      explanation: 'In «milione» usi solo la punta della lingua, come in «olio»: si scrive LI.'
    - id: 313
      type: gapDrag
      instruction: gap-two
      prompt: Da___ele aiuta un compa___o.
      say: Daniele aiuta un compagno.
      options: [ni, gni, gn]
      answer: [ni, gn]
      silentOptions: yes
      hint: tongue-two
      wrongHints: { gni: extra-letter }
      clue: In quale delle due parole senti il suono di «bagno»?
      clueSay: Da-nie-le. Com-pa-gno. In quale senti il suono di bagno?
      clueMarks: [Da___ele, compa___o]
      explanation: '«Compagno» ha il suono di «bagno»: GN. In «Daniele» usi la punta della lingua: NI.'
    - id: 314
      type: gapDrag
      instruction: gap-two
      prompt: A lu___o vado in Sarde___a.
      say: A luglio vado in Sardegna.
      options: [gli, li, gn, ni]
      answer: [gli, gn]
      silentOptions: yes
      hint: listen-two
      wrongHints: { li: like-l, ni: like-n }
      clue: Quale parola ha il suono di «aglio»? Quale quello di «gnomo»?
      clueSay: Lu-glio. Sar-de-gna. Quale ha il suono di aglio? Quale quello di gnomo?
      clueMarks: [lu___o, Sarde___a]
      explanation: '«Luglio» ha il suono di «aglio»: GLI. «Sardegna» ha quello di «gnomo»: GN.'
    - id: 315
      type: gapDrag
      instruction: gap-two
      prompt: Stefa___a ha un ma___one blu.
      say: Stefania ha un maglione blu.
      options: [gli, gn, li, ni]
      answer: [ni, gli]
      silentOptions: yes
      hint: listen-two
      wrongHints: { gn: like-n, li: like-l }
      clue: "Confronta la prima parola con «Tania», l'altra con «sbaglio»."
      clueSay: "Ste-fa-nia. Ma-glio-ne. Confronta la prima parola con «Tania», l'altra con «sbaglio»."
      clueMarks: [Stefa___a, ma___one]
      explanation: '«Maglione» ha il suono di «sbaglio»: GLI. In «Stefania» usi la punta della lingua: NI.'
    - id: 316
      type: gapDrag
      instruction: gap-two
      prompt: Il ba___ino saluta Ame___a.
      say: Il bagnino saluta Amelia.
      options: [n, gn, li, gli]
      answer: [gn, li]
      silentOptions: yes
      hint: listen-two
      wrongHints: { n: like-n, gli: like-l }
      clue: "Confronta la prima parola con «ogni», l'altra con «Italia»."
      clueSay: "Ba-gni-no. A-me-lia. Confronta la prima parola con «ogni», l'altra con «Italia»."
      clueMarks: [ba___ino, Ame___a]
      explanation: '«Bagnino» ha il suono di «ogni»: GN. In «Amelia» usi la punta della lingua: LI.'
    - id: 317
      type: gapDrag
      instruction: gap-two
      picture: light-bulb
      prompt: So___a spe___e la luce.
      say: Sonia spegne la luce.
      options: [gni, ni, gn]
      answer: [ni, gn]
      silentOptions: yes
      hint: tongue-two
      wrongHints: { gni: extra-letter }
      clue: In quale delle due parole senti il suono di «castagne»?
      clueSay: So-nia. Spe-gne. In quale senti il suono di castagne?
      clueMarks: [So___a, spe___e]
      explanation: '«Spegne» ha il suono di «castagne»: GN. In «Sonia» usi la punta della lingua: NI.'
    - id: 318
      type: gapDrag
      instruction: gap-two
      picture: red-apple
      prompt: Giu___o racco___e le mele.
      say: Giulio raccoglie le mele.
      options: [gl, li, gli]
      answer: [li, gli]
      silentOptions: yes
      hint: tongue-two
      wrongHints: { gl: hard-gl }
      clue: In quale delle due parole senti il suono di «foglie»?
      clueSay: Giu-lio. Rac-co-glie. In quale senti il suono di foglie?
      clueMarks: [Giu___o, racco___e]
      explanation: '«Raccoglie» ha il suono di «foglie»: GLI. In «Giulio» usi la punta della lingua: LI.'
    - id: 319
      type: syllable
      instruction: build
      picture: folding-hand-fan
      prompt: Mi faccio aria con il ___.
      say: Mi faccio aria con il ventaglio.
      options: [ven, lio, glio, glo, ta]
      answer: [ven, ta, glio]
      silentOptions: yes
      hint: clap
      wrongHints: { glo: needs-i }
      clue: Senti il suono di «sbaglio» o quello di «Giulio»?
      clueSay: Ven-ta-glio. Senti il suono di sbaglio o quello di Giulio?
      explanation: 'In «ventaglio» la lingua si schiaccia sul palato, come in «sbaglio»: si scrive GLI.'
    - id: 320
      type: syllable
      instruction: build
      picture: pick
      prompt: Il carbone si scava in ___.
      say: Il carbone si scava in miniera.
      options: [gne, gnie, ra, mi, nie]
      answer: [mi, nie, ra]
      silentOptions: yes
      hint: clap
      clue: Senti il suono di «montagne» o quello di «niente»?
      clueSay: Mi-nie-ra. Senti il suono di montagne o quello di niente?
      explanation: 'In «miniera» usi solo la punta della lingua, come in «niente»: si scrive NI.'
    - id: 321
      type: syllable
      instruction: build
      picture: crown
      prompt: Il re governa il suo ___.
      say: Il re governa il suo regno.
      options: [nio, gnio, gno, re]
      answer: [re, gno]
      silentOptions: yes
      hint: hear-i
      wrongHints: { gnio: no-i }
      clue: Senti il suono di «genio» o quello di «legno»?
      clueSay: Re-gno. Senti il suono di genio o quello di legno?
      explanation: '«Regno» ha il suono di «legno», con la lingua sul palato: si scrive GN, senza I.'
    - id: 322
      type: syllable
      instruction: build
      picture: door
      prompt: Apro la porta con la ___.
      say: Apro la porta con la maniglia.
      options: [glia, gla, lia, ni, ma]
      answer: [ma, ni, glia]
      silentOptions: yes
      hint: clap
      wrongHints: { gla: needs-i }
      clue: Senti il suono di «Italia» o quello di «griglia»?
      clueSay: Ma-ni-glia. Senti il suono di Italia o quello di griglia?
      explanation: 'In «maniglia» la lingua si schiaccia sul palato, come in «griglia»: si scrive GLI.'
    - id: 323
      type: syllable
      instruction: build
      picture: backpack
      prompt: Chiudo la ___ dello zaino.
      say: Chiudo la cerniera dello zaino.
      options: [gne, ra, cer, gnie, nie]
      answer: [cer, nie, ra]
      silentOptions: yes
      hint: clap
      clue: Senti il suono di «niente» o quello di «castagne»?
      clueSay: Cer-nie-ra. Senti il suono di niente o quello di castagne?
      explanation: 'In «cerniera» usi solo la punta della lingua, come in «niente»: si scrive NI.'
    - id: 324
      type: syllable
      instruction: build
      prompt: Il fabbro lavora con ___.
      say: Il fabbro lavora con impegno.
      options: [nio, im, pe, gnio, gno]
      answer: [im, pe, gno]
      silentOptions: yes
      hint: hear-i
      wrongHints: { gnio: no-i }
      clue: Senti il suono di «segno» o quello di «genio»?
      clueSay: Im-pe-gno. Senti il suono di segno o quello di genio?
      explanation: '«Impegno» ha il suono di «segno», con la lingua sul palato: si scrive GN, senza I.'
