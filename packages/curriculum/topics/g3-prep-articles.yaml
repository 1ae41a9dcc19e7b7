title: Le preposizioni articolate
order: 4
picture: puzzle-piece
restsOn: [g3-prepositions, g2-articles]
rule: 'Le preposizioni di, a, da, in, su si uniscono agli articoli. Nasce una parola sola: la preposizione articolata. «Di» diventa «de» e «in» diventa «ne».'
instructions:
  gap-joined: Metti nello spazio le due parole unite.
  gap-preposition: Metti la preposizione giusta nello spazio.
  gap-split: Metti negli spazi la preposizione e l'articolo.
hints:
  two-parts: La preposizione forma l'inizio della parola. L'articolo forma la fine.
  start: "Controlla l'inizio della parola: ti dice qual è la preposizione."
  end: "Controlla la fine della parola: ti dice qual è l'articolo."
  article-first: Di' il nome con il suo articolo. Poi unisci l'articolo alla preposizione.
  first-letters: "Guarda le prime lettere del nome: l'articolo dipende da come comincia."
  number: 'Guarda il nome: è singolare o plurale? Che articolo vuole?'
  gender: 'Guarda il nome: è maschile o femminile? Che articolo vuole?'
  keeps-letter: "Unite all'articolo, «di» e «in» cambiano, ma tengono la loro consonante."
  da-stays: "«Da» non cambia quando si unisce all'articolo: tiene la sua A, come in «dagli»."
  rejoin: Unisci alla preposizione l'articolo che hai scelto. Ottieni la stessa parola?
  holds-gli: Nella parola che hai scelto c'è l'articolo «gli». Qui l'articolo è un altro.
  join-il: "Comincia con la preposizione. Dell'articolo «il» resta solo l'ultima lettera."
  changed-il: "«Di» diventa «de» e «in» diventa «ne». Dell'articolo resta solo l'ultima lettera."
  join-changed: "«Di» diventa «de» e «in» diventa «ne». L'articolo forma la fine della parola."
  join-plain: "Di' le due parole di seguito, senza aggiungere né togliere lettere."
  detach: "Stacca la preposizione dall'inizio della parola. Tutto il resto è l'articolo."
  try-prepositions: "Trova l'articolo in fondo alla parola. Poi prova a unirlo a ogni preposizione."
  try-nouns: "Trova l'articolo dentro la preposizione articolata. Poi provalo davanti a ogni nome."
  di-changes: "«Di» diventa «de». L'articolo forma la fine della parola."
lessons:
  1:
    schema:
      - sign: preposizione
        term: preposizione articolata
        test: Di' la preposizione e attacca l'articolo.
        example: '«Su» e «gli»: su<gli>.'
      - picture: counterclockwise-arrows-button
        term: di, in
        test: «Di» diventa «de». «In» diventa «ne».
        example: '«Di» e «i»: <de>i. «In» e «i»: <ne>i.'
      - picture: scissors
        term: l'articolo «il»
        test: Di «il» resta solo la L.
        example: '«Da» e «il»: da<l>.'
      - picture: plus
        term: gli articoli «lo», «la», «le»
        test: La L diventa doppia.
        example: '«A» e «la»: a<ll>a.'
    steps:
      - lapis: Unisco la preposizione «in» e l'articolo «le».
        show: <in:preposizione> <le:articolo> tasche
        silent: yes
      - lapis: 'Prima cambio «in»: diventa «ne».'
        show: <ne> le tasche
        silent: yes
      - lapis: Poi attacco «le» e raddoppio la L. Ecco una parola sola!
        show: <nelle:preposizione> tasche
    practice:
      lapis: 'Ora prova tu. Attacca «lo» a «su», con due L: tocca «sullo».'
      type: choice
      prompt: Che cosa formano «su» e «lo»?
      options: [sul, sullo, dallo]
      answer: sullo
      explanation: «Su» e «lo» formano «sullo», come in «sullo sgabello».
      signs: { sullo: preposizione }
      look: [su, lo]
  2:
    schema:
      - sign: preposizione
        term: "l'inizio: a, da, su"
        test: Come comincia la parola? Quella è la preposizione.
        example: '<Su>i: «su» e «i».'
      - picture: counterclockwise-arrows-button
        term: "l'inizio: de, ne"
        test: «De» viene da «di». «Ne» viene da «in».
        example: '<De>gli: «di» e «gli».'
      - sign: articolo
        term: 'la fine: lo, la, le, i, gli'
        test: Come finisce la parola? Quello è l'articolo.
        example: 'Al<la>: «a» e «la».'
      - picture: scissors
        term: 'la fine: una L sola'
        test: Resta solo una L? L'articolo è «il».
        example: 'Su<l>: «su» e «il».'
    steps:
      - lapis: In «negli» ci sono due parole unite. Le cerco.
        show: <negli> armadi
      - lapis: "Stacco la fine: «gli» è l'articolo."
        show: ne <gli:articolo> armadi
        silent: yes
      - lapis: 'Resta «ne», che viene da «in». Ecco le due parole: «in» e «gli».'
        show: <in:preposizione> <gli:articolo> armadi
        silent: yes
    practice:
      lapis: 'Ora prova tu. «Del» comincia con «de» e finisce con L: tocca «di» e «il».'
      type: choice
      prompt: Da quali parole è formata «del»?
      options: [«da» e «il», «di» e «il», «di» e «lo»]
      answer: «di» e «il»
      explanation: «De» viene da «di». La L sola viene da «il».
      signs: { di: preposizione, il: articolo }
      look: [del]
  3:
    schema:
      - picture: train
        term: il, i
        test: 'Nome maschile: di solito vuole «il», al plurale «i».'
        example: '<Il> treno: su<l> treno. <I> treni: da<i> treni.'
      - picture: skis
        term: lo, gli
        test: Maschile con Z, o con S e consonante? «Lo», «gli».
        example: '<Lo> sci: sul<lo> sci. <Gli> sci: su<gli> sci.'
      - picture: airplane
        term: l', gli
        test: Comincia per vocale? «L'». Al maschile plurale, «gli».
        example: "<L'>aereo: nel<l'>aereo. <Gli> aerei: su<gli> aerei."
        say: "Il nome comincia per vocale? L'aereo: nell'aereo. Al maschile plurale, gli aerei: sugli aerei."
      - picture: chair
        term: la, le
        test: 'Nome femminile: vuole «la», al plurale «le».'
        example: '<La> casa: nel<la> casa. <Le> case: nel<le> case.'
    steps:
      - lapis: Qui serve «su», unito a un articolo. Quale articolo?
        show: Salgo ___ scoglio.
        picture: rock
      - lapis: 'Dico il nome da solo. Comincia con S e consonante: vuole «lo».'
        show: <lo:articolo> <sc>oglio
        picture: rock
      - lapis: 'Unisco «su» e «lo»: diventa «sullo».'
        show: Salgo <sullo:preposizione> scoglio.
        picture: rock
    practice:
      lapis: 'Ora prova tu. Si dice «gli zoccoli»: unisci «su» e «gli». Tocca «sugli».'
      type: gapDrag
      prompt: C'è fango ___ zoccoli.
      options: [sui, sugli, sullo]
      answer: sugli
      explanation: Si dice «gli zoccoli», quindi «sugli zoccoli».
      signs: { sugli: preposizione }
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-word
      prompt: Che cosa formano «su» e «la»?
      look: [su, «<la>»]
      options: [sulle, dalla, sulla]
      answer: sulla
      hint: two-parts
      wrongHints: { sulle: end, dalla: start }
      clue: «Da» e «la» formano «dalla». E «su» e «la»?
      clueMarks: [su, la]
      explanation: 'Unisci «su» e «la» e raddoppia la L: «sulla», come in «sulla sedia».'
      signs: { sulla: preposizione, «<la>»: articolo }
    - id: 102
      type: choice
      instruction: choose-word
      prompt: Che cosa formano «a» e «il»?
      look: [a, il]
      options: [al, allo, dal]
      answer: al
      hint: join-il
      wrongHints: { allo: end, dal: start }
      clue: «Su» e «il» formano «sul». E «a» e «il»?
      clueMarks: [a, i<l>]
      explanation: 'Di «il» resta solo la L, attaccata ad «a»: «al», come in «al parco».'
      signs: { al: preposizione, il: articolo }
    - id: 103
      type: choice
      instruction: choose-word
      prompt: Che cosa formano «di» e «il»?
      look: [di, il]
      options: [del, dal, dello]
      answer: del
      hint: di-changes
      wrongHints: { dal: da-stays, dello: end }
      clue: '«In» e «il» formano «nel». E «di» e «il»?'
      clueMarks: [di, i<l>]
      explanation: '«Di» diventa «de» e «il» perde la I: insieme formano «del», come in «del gatto».'
      signs: { del: preposizione, il: articolo }
    - id: 104
      type: choice
      instruction: choose-word
      prompt: Che cosa formano «in» e «la»?
      look: [in, la]
      options: [nelle, della, nella]
      answer: nella
      hint: join-changed
      wrongHints: { della: keeps-letter, nelle: end }
      clue: «In» e «lo» formano «nello». E «in» e «la»?
      clueMarks: [in, la]
      explanation: '«In» diventa «ne» e la L di «la» raddoppia: «nella», come in «nella scatola».'
      signs: { nella: preposizione, la: articolo }
    - id: 105
      type: choice
      instruction: choose-word
      prompt: Che cosa formano «da» e «i»?
      look: [da, i]
      options: [dai, dagli, dei]
      answer: dai
      hint: join-plain
      wrongHints: { dei: start, dagli: holds-gli }
      clue: «Su» e «i» formano «sui». E «da» e «i»?
      clueMarks: [da, i]
      explanation: '«Da» resta uguale e si attacca a «i»: «dai», come in «vado dai nonni».'
      signs: { dai: preposizione, i: articolo }
    - id: 106
      type: choice
      instruction: choose-word
      prompt: Che cosa formano «a» e «gli»?
      look: [a, gli]
      options: [agli, ai, dagli]
      answer: agli
      hint: two-parts
      wrongHints: { ai: end, dagli: start }
      clue: «Su» e «gli» formano «sugli». E «a» e «gli»?
      clueMarks: [a, gli]
      explanation: '«A» resta uguale e si attacca a «gli»: «agli», come in «scrivo agli amici».'
      signs: { agli: preposizione, gli: articolo }
    - id: 107
      type: gapDrag
      instruction: gap-joined
      prompt: "su + il\nSalto ___ tappeto."
      say: Su più il. Salto ___ tappeto.
      options: [dal, sul, sullo]
      answer: sul
      hint: join-il
      wrongHints: { sullo: end, dal: start }
      clue: «A» più «il» fa «al». E «su» più «il»?
      clueMarks: [su, i<l>]
      explanation: 'Di «il» resta solo la L, attaccata a «su»: salto sul tappeto.'
      signs: { sul: preposizione, il: articolo }
    - id: 108
      type: gapDrag
      instruction: gap-joined
      prompt: "in + il\nNuoto ___ lago."
      say: In più il. Nuoto ___ lago.
      options: [nel, nello, del]
      answer: nel
      hint: changed-il
      wrongHints: { del: keeps-letter, nello: end }
      clue: «In» più «la» fa «nella». E «in» più «il»?
      clueMarks: [in, i<l>]
      explanation: '«In» diventa «ne» e di «il» resta solo la L: nuoto nel lago.'
      signs: { nel: preposizione, il: articolo }
    - id: 109
      type: gapDrag
      instruction: gap-joined
      prompt: "da + la\nEsco ___ palestra."
      say: Da più la. Esco ___ palestra.
      options: [dalla, della, dalle]
      answer: dalla
      hint: two-parts
      wrongHints: { della: start, dalle: end }
      clue: «Su» più «la» fa «sulla». E «da» più «la»?
      clueMarks: [da, la]
      explanation: 'Unisci «da» e «la» e raddoppia la L: esco dalla palestra.'
      signs: { dalla: preposizione, la: articolo }
    - id: 110
      type: gapDrag
      instruction: gap-joined
      prompt: "di + le\nEcco il miele ___ api."
      say: Di più le. Ecco il miele ___ api.
      options: [dalle, delle, della]
      answer: delle
      hint: di-changes
      wrongHints: { dalle: da-stays, della: end }
      clue: «Di» più «lo» fa «dello». E «di» più «le»?
      clueMarks: [di, le]
      explanation: '«Di» diventa «de» e la L di «le» raddoppia: il miele delle api.'
      signs: { delle: preposizione, le: articolo }
    - id: 111
      type: gapDrag
      instruction: gap-joined
      prompt: "a + lo\nAndiamo ___ stadio."
      say: A più lo. Andiamo ___ stadio.
      options: [allo, al, dallo]
      answer: allo
      hint: two-parts
      wrongHints: { al: end, dallo: start }
      clue: «Su» più «lo» fa «sullo». E «a» più «lo»?
      clueMarks: [a, lo]
      explanation: 'Unisci «a» e «lo» e raddoppia la L: andiamo allo stadio.'
      signs: { allo: preposizione, lo: articolo }
    - id: 112
      type: gapDrag
      instruction: gap-joined
      prompt: "su + i\nLa neve cade ___ tetti."
      say: Su più i. La neve cade ___ tetti.
      options: [sugli, sui, dai]
      answer: sui
      hint: join-plain
      wrongHints: { sugli: holds-gli, dai: start }
      clue: «Da» più «i» fa «dai». E «su» più «i»?
      clueMarks: [su, i]
      explanation: '«Su» resta uguale e si attacca a «i»: la neve cade sui tetti.'
      signs: { sui: preposizione, i: articolo }
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: Da quali parole è formata «dagli»?
      look: [dagli]
      options: [«da» e «i», «di» e «gli», «da» e «gli»]
      answer: «da» e «gli»
      hint: detach
      wrongHints: { «di» e «gli»: start, «da» e «i»: rejoin }
      clue: «Sugli» è «su» più «gli». Dividi così anche «dagli».
      clueMarks: [<da>gli]
      explanation: «Dagli» comincia con la preposizione «da» e finisce con l'articolo «gli».
      signs: { «<da>»: preposizione, gli: articolo }
    - id: 202
      type: choice
      instruction: choose-answer
      prompt: Da quali parole è formata «nello»?
      look: [nello]
      options: [«di» e «lo», «in» e «lo», «in» e «il»]
      answer: «in» e «lo»
      hint: try-prepositions
      wrongHints: { «in» e «il»: end, «di» e «lo»: keeps-letter }
      clue: «Nella» è «in» più «la». Dividi così anche «nello».
      clueMarks: [<ne>llo]
      explanation: '«Nello» è formata da «in» e «lo». «In» diventa «ne».'
      signs: { in: preposizione, lo: articolo }
    - id: 203
      type: choice
      instruction: choose-answer
      prompt: Da quali parole è formata «alle»?
      look: [alle]
      options: [«a» e «la», «da» e «le», «a» e «le»]
      answer: «a» e «le»
      hint: two-parts
      wrongHints: { «a» e «la»: end, «da» e «le»: start }
      clue: «Sulle» è «su» più «le». Dividi così anche «alle».
      clueMarks: [<a>lle]
      explanation: «Alle» comincia con la preposizione «a» e finisce con l'articolo «le».
      signs: { a: preposizione, le: articolo }
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: '«Il nido dei passeri». Quale preposizione è dentro «dei»?'
      look: [dei]
      options: [in, di, da]
      answer: di
      hint: try-prepositions
      wrongHints: { da: da-stays, in: keeps-letter }
      clue: Stacco la «i» e resta «de». Da quale parola viene?
      clueMarks: [<de>i]
      explanation: '«Dei» è formata da «di» e «i». «Di» diventa «de».'
      signs: { di: preposizione }
    - id: 205
      type: choice
      instruction: choose-answer
      prompt: '«Corro nei prati». Quale preposizione è dentro «nei»?'
      look: [nei]
      options: [di, a, in]
      answer: in
      hint: try-prepositions
      wrongHints: { di: keeps-letter, a: start }
      clue: Stacco la «i» e resta «ne». Da quale parola viene?
      clueMarks: [<ne>i]
      explanation: '«Nei» è formata da «in» e «i». «In» diventa «ne».'
      signs: { in: preposizione }
    - id: 206
      type: choice
      instruction: choose-answer
      prompt: '«Salgo sullo scivolo». Quale articolo è dentro «sullo»?'
      look: [sullo]
      options: [il, lo, la]
      answer: lo
      hint: two-parts
      wrongHints: { il: end, la: end }
      clue: Stacco «su» e una L. Che cosa resta di «sullo»?
      clueMarks: [<su>llo]
      explanation: "«Sullo» comincia con «su» e finisce con l'articolo «lo»: lo scivolo."
      signs: { lo: articolo }
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: '«Torno dal mercato». Quale articolo è dentro «dal»?'
      look: [dal]
      options: [lo, la, il]
      answer: il
      hint: article-first
      wrongHints: { lo: rejoin, la: rejoin }
      clue: Stacco «da». Quale articolo metti davanti a «mercato»?
      clueMarks: [da<l>]
      explanation: "In «dal», dopo «da» resta una L sola: viene dall'articolo «il»."
      signs: { il: articolo }
    - id: 208
      type: gapDrag
      instruction: gap-split
      prompt: '«Della» si divide in ___ e ___.'
      look: [Della]
      options: [la, le, da, di]
      answer: [di, la]
      hint: try-prepositions
      wrongHints: { da: da-stays, le: end }
      clue: '«Della» comincia con «de»: da quale parola viene? E come finisce?'
      clueMarks: [<De>lla]
      explanation: '«Della» è formata da «di» e «la». «Di» diventa «de».'
      signs: { di: preposizione, la: articolo }
    - id: 209
      type: gapDrag
      instruction: gap-split
      prompt: «Negli» si divide in ___ e ___.
      look: [Negli]
      options: [in, i, di, gli]
      answer: [in, gli]
      hint: try-prepositions
      wrongHints: { i: rejoin, di: keeps-letter }
      clue: '«Negli» comincia con «ne»: da quale parola viene? E come finisce?'
      clueMarks: [Negli]
      explanation: «Negli» è formata da «in» e «gli». «In» diventa «ne».
      signs: { in: preposizione, gli: articolo }
    - id: 210
      type: gapDrag
      instruction: gap-split
      prompt: '«Nelle» si divide in ___ e ___.'
      look: [Nelle]
      options: [la, in, di, le]
      answer: [in, le]
      hint: try-prepositions
      wrongHints: { di: keeps-letter, la: end }
      clue: '«Nelle» comincia con «ne»: da quale parola viene? E come finisce?'
      clueMarks: [<Ne>lle]
      explanation: '«Nelle» è formata da «in» e «le». «In» diventa «ne».'
      signs: { in: preposizione, le: articolo }
    - id: 211
      type: gapDrag
      instruction: gap-split
      prompt: '«Ai» si divide in ___ e ___.'
      look: [Ai]
      options: [il, da, i, a]
      answer: [a, i]
      hint: two-parts
      wrongHints: { da: start, il: end }
      clue: «Sugli» è «su» più «gli». Dividi così anche «ai».
      clueMarks: [<A>i]
      explanation: «Ai» comincia con la preposizione «a» e finisce con l'articolo «i».
      signs: { a: preposizione, i: articolo }
    - id: 212
      type: gapDrag
      instruction: gap-split
      prompt: '«Dallo» si divide in ___ e ___.'
      look: [Dallo]
      options: [di, il, lo, da]
      answer: [da, lo]
      hint: two-parts
      wrongHints: { di: start, il: end }
      clue: «Sulla» è «su» più «la». Dividi così anche «dallo».
      clueMarks: [<Da>llo]
      explanation: «Dallo» comincia con la preposizione «da» e finisce con l'articolo «lo».
      signs: { da: preposizione, lo: articolo }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-preposition
      picture: backpack
      prompt: Metto il diario ___ zaino.
      say: Metto il diario ___ zaino.
      options: [nel, nella, nello]
      answer: nello
      hint: article-first
      wrongHints: { nel: first-letters, nella: gender }
      clue: «Zaino» comincia come «zio». Che articolo vuole?
      clueMarks: [<z>aino]
      explanation: Si dice «lo zaino», quindi «nello zaino».
      signs: { nello: preposizione }
    - id: 302
      type: gapDrag
      instruction: gap-preposition
      picture: deciduous-tree
      prompt: Il pettirosso canta ___ albero.
      say: Il pettirosso canta ___ albero.
      options: [sul, sugli, sull']
      answer: sull'
      hint: article-first
      wrongHints: { sul: first-letters, sugli: number }
      clue: '«Albero» comincia con una vocale: che articolo vuole?'
      clueMarks: [<a>lbero]
      explanation: Si dice «l'albero», quindi «sull'albero».
      signs: { sull': preposizione }
    - id: 303
      type: gapDrag
      instruction: gap-preposition
      picture: chipmunk x2
      prompt: Ecco la tana ___ scoiattoli.
      say: Ecco la tana ___ scoiattoli.
      options: [dello, dei, degli]
      answer: degli
      hint: article-first
      wrongHints: { dei: first-letters, dello: number }
      clue: «Scoiattoli» comincia come «scogli». Che articolo vuole?
      clueMarks: [<sc>oiattol<i>]
      explanation: Si dice «gli scoiattoli», quindi «degli scoiattoli».
      signs: { degli: preposizione }
    - id: 304
      type: gapDrag
      instruction: gap-preposition
      prompt: La contadina dà il fieno ___ mucche.
      options: [alla, alle, ai]
      answer: alle
      hint: article-first
      wrongHints: { alla: number, ai: gender }
      clue: 'Sono tante: quale articolo metti davanti a «mucche»?'
      clueMarks: [mucch<e>]
      explanation: Si dice «le mucche», quindi «alle mucche».
      signs: { alle: preposizione }
    - id: 305
      type: gapDrag
      instruction: gap-preposition
      picture: window
      prompt: Il sole entra ___ finestra.
      say: Il sole entra ___ finestra.
      options: [dalla, dalle, dal]
      answer: dalla
      hint: article-first
      wrongHints: { dal: gender, dalle: number }
      clue: Con due dico «dalle finestre». E con una sola?
      clueMarks: [finestr<a>]
      explanation: Si dice «la finestra», quindi «dalla finestra».
      signs: { dalla: preposizione }
    - id: 306
      type: gapDrag
      instruction: gap-preposition
      picture: mirror
      prompt: Mi guardo ___ specchio.
      say: Mi guardo ___ specchio.
      options: [al, allo, agli]
      answer: allo
      hint: article-first
      wrongHints: { al: first-letters, agli: number }
      clue: «Specchio» comincia come «sport». Che articolo vuole?
      clueMarks: [<sp>ecchio]
      explanation: Si dice «lo specchio», quindi «allo specchio».
      signs: { allo: preposizione }
    - id: 307
      type: gapDrag
      instruction: gap-preposition
      prompt: Le farfalle si posano ___ fiori.
      options: [sui, sugli, sulle]
      answer: sui
      hint: article-first
      wrongHints: { sugli: first-letters, sulle: gender }
      clue: «Fiori» è maschile plurale. Vuole «i» oppure «gli»?
      clueMarks: [<f>ior<i>]
      explanation: Si dice «i fiori», quindi «sui fiori».
      signs: { sui: preposizione }
    - id: 308
      type: gapDrag
      instruction: gap-preposition
      prompt: I cappotti sono ___ armadi.
      options: [negli, nei, nelle]
      answer: negli
      hint: article-first
      wrongHints: { nei: first-letters, nelle: gender }
      clue: «Armadi» comincia come «amici». Che articolo vuole?
      clueMarks: [<a>rmad<i>]
      explanation: Si dice «gli armadi», quindi «negli armadi».
      signs: { negli: preposizione }
    - id: 309
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «dello»?
      look: [dello]
      options: [zucchero, sale, farina]
      answer: zucchero
      hint: try-nouns
      wrongHints: { sale: first-letters, farina: gender }
      clue: Dentro «dello» c'è «lo». Quale nome vuole «lo»?
      clueMarks: [del<lo>]
      explanation: Si dice «lo zucchero», quindi «il sapore dello zucchero».
      signs: { dello: preposizione, zucchero: nome }
    - id: 310
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «agli»?
      look: [agli]
      options: [amiche, maestri, alunni]
      answer: alunni
      hint: try-nouns
      wrongHints: { maestri: first-letters, amiche: gender }
      clue: Dentro «agli» c'è «gli». Quale nome vuole «gli»?
      clueMarks: [a<gli>]
      explanation: Si dice «gli alunni», quindi «agli alunni».
      signs: { agli: preposizione, alunni: nome }
    - id: 311
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «nel»?
      look: [nel]
      options: [fiume, laghi, stagno]
      answer: fiume
      hint: try-nouns
      wrongHints: { stagno: first-letters, laghi: number }
      clue: Dentro «nel» c'è «il». Quale nome vuole «il»?
      clueMarks: [ne<l>]
      explanation: Si dice «il fiume», quindi «nel fiume».
      signs: { nel: preposizione, fiume: nome }
    - id: 312
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «sulle»?
      look: [sulle]
      options: [gradini, scale, sedia]
      answer: scale
      hint: try-nouns
      wrongHints: { gradini: gender, sedia: number }
      clue: Dentro «sulle» c'è «le». Quale nome vuole «le»?
      clueMarks: [sul<le>]
      explanation: Si dice «le scale», quindi «sulle scale».
      signs: { sulle: preposizione, scale: nome }
