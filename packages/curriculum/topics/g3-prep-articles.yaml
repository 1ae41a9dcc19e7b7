title: Le preposizioni articolate
order: 4
picture: puzzle-piece
rule: 'Le preposizioni di, a, da, in, su si uniscono agli articoli. Nasce una parola sola: la preposizione articolata. «Di» diventa «de» e «in» diventa «ne».'
example: '«Su» e «il» formano «sul»: il gatto è sul tetto.'
instructions:
  gap-joined: Metti nello spazio le due parole unite.
  gap-preposition: Metti la preposizione giusta nello spazio.
  gap-split: Metti negli spazi la preposizione e l'articolo.
hints:
  two-parts: La preposizione forma l'inizio della parola. L'articolo forma la fine.
  start: "Controlla l'inizio della parola: ti dice qual è la preposizione."
  end: "Controlla la fine della parola: ti dice qual è l'articolo."
  changes: "Unite all'articolo, due preposizioni cambiano: una diventa «de», l'altra «ne»."
  article-first: Di' il nome con il suo articolo. Poi unisci l'articolo alla preposizione.
  first-letters: "Guarda le prime lettere del nome: l'articolo dipende da come comincia."
  number: 'Guarda il nome dopo la preposizione: è singolare o plurale?'
  gender: 'Guarda il nome dopo la preposizione: è maschile o femminile?'
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-word
      prompt: Che cosa formano «su» e «la»?
      options: [sulle, dalla, sulla]
      answer: sulla
      hint: two-parts
      wrongHints: { sulle: end, dalla: start }
      explanation: '«Su» e «la» formano «sulla», come in «sulla sedia».'
    - id: 102
      type: choice
      instruction: choose-word
      prompt: Che cosa formano «a» e «il»?
      options: [al, allo, dal]
      answer: al
      hint: two-parts
      wrongHints: { allo: end, dal: start }
      explanation: '«A» e «il» formano «al», come in «al parco».'
    - id: 103
      type: choice
      instruction: choose-word
      prompt: Che cosa formano «di» e «il»?
      options: [del, dal, dello]
      answer: del
      hint: two-parts
      wrongHints: { dal: changes, dello: end }
      explanation: '«Di» e «il» formano «del», come in «la coda del gatto».'
    - id: 104
      type: choice
      instruction: choose-word
      prompt: Che cosa formano «in» e «la»?
      options: [nelle, della, nella]
      answer: nella
      hint: two-parts
      wrongHints: { della: changes, nelle: end }
      explanation: '«In» e «la» formano «nella», come in «nella scatola».'
    - id: 105
      type: choice
      instruction: choose-word
      prompt: Che cosa formano «da» e «i»?
      options: [dai, dagli, dei]
      answer: dai
      hint: two-parts
      wrongHints: { dei: start, dagli: end }
      explanation: '«Da» e «i» formano «dai», come in «vado dai nonni».'
    - id: 106
      type: choice
      instruction: choose-word
      prompt: Che cosa formano «a» e «gli»?
      options: [agli, ai, dagli]
      answer: agli
      hint: two-parts
      wrongHints: { ai: end, dagli: start }
      explanation: '«A» e «gli» formano «agli», come in «scrivo agli amici».'
    - id: 107
      type: gapDrag
      instruction: gap-joined
      prompt: "su + il\nSalto ___ tappeto."
      say: Su più il. Salto ___ tappeto.
      options: [dal, sul, sullo]
      answer: sul
      hint: two-parts
      wrongHints: { sullo: end, dal: start }
      explanation: '«Su» e «il» formano «sul»: salto sul tappeto.'
    - id: 108
      type: gapDrag
      instruction: gap-joined
      prompt: "in + il\nNuoto ___ lago."
      say: In più il. Nuoto ___ lago.
      options: [nel, nello, del]
      answer: nel
      hint: two-parts
      wrongHints: { del: changes, nello: end }
      explanation: '«In» e «il» formano «nel»: nuoto nel lago.'
    - id: 109
      type: gapDrag
      instruction: gap-joined
      prompt: "da + la\nEsco ___ palestra."
      say: Da più la. Esco ___ palestra.
      options: [dalla, della, dalle]
      answer: dalla
      hint: two-parts
      wrongHints: { della: start, dalle: end }
      explanation: '«Da» e «la» formano «dalla»: esco dalla palestra.'
    - id: 110
      type: gapDrag
      instruction: gap-joined
      prompt: "di + le\nEcco il miele ___ api."
      say: Di più le. Ecco il miele ___ api.
      options: [dalle, delle, della]
      answer: delle
      hint: two-parts
      wrongHints: { dalle: changes, della: end }
      explanation: '«Di» e «le» formano «delle»: il miele delle api.'
    - id: 111
      type: gapDrag
      instruction: gap-joined
      prompt: "a + lo\nAndiamo ___ stadio."
      say: A più lo. Andiamo ___ stadio.
      options: [allo, al, dallo]
      answer: allo
      hint: two-parts
      wrongHints: { al: end, dallo: start }
      explanation: '«A» e «lo» formano «allo»: andiamo allo stadio.'
    - id: 112
      type: gapDrag
      instruction: gap-joined
      prompt: "su + i\nLa neve cade ___ tetti."
      say: Su più i. La neve cade ___ tetti.
      options: [sugli, sui, dai]
      answer: sui
      hint: two-parts
      wrongHints: { sugli: end, dai: start }
      explanation: '«Su» e «i» formano «sui»: la neve cade sui tetti.'
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: Da quali parole è formata «dagli»?
      options: [«da» e «i», «di» e «gli», «da» e «gli»]
      answer: «da» e «gli»
      hint: two-parts
      wrongHints: { «di» e «gli»: start, «da» e «i»: end }
      explanation: "«Dagli» è formata dalla preposizione «da» e dall'articolo «gli»."
    - id: 202
      type: choice
      instruction: choose-answer
      prompt: Da quali parole è formata «nello»?
      options: [«di» e «lo», «in» e «lo», «in» e «il»]
      answer: «in» e «lo»
      hint: two-parts
      wrongHints: { «in» e «il»: end, «di» e «lo»: changes }
      explanation: '«Nello» è formata da «in» e «lo». «In» diventa «ne».'
    - id: 203
      type: choice
      instruction: choose-answer
      prompt: Da quali parole è formata «alle»?
      options: [«a» e «la», «da» e «le», «a» e «le»]
      answer: «a» e «le»
      hint: two-parts
      wrongHints: { «a» e «la»: end, «da» e «le»: start }
      explanation: "«Alle» è formata dalla preposizione «a» e dall'articolo «le»."
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: '«Il nido dei passeri». Quale preposizione è dentro «dei»?'
      options: [in, di, da]
      answer: di
      hint: two-parts
      wrongHints: { da: changes, in: changes }
      explanation: '«Dei» è formata da «di» e «i». «Di» diventa «de».'
    - id: 205
      type: choice
      instruction: choose-answer
      prompt: '«Corro nei prati». Quale preposizione è dentro «nei»?'
      options: [di, a, in]
      answer: in
      hint: two-parts
      wrongHints: { di: changes, a: start }
      explanation: '«Nei» è formata da «in» e «i». «In» diventa «ne».'
    - id: 206
      type: choice
      instruction: choose-answer
      prompt: '«Salgo sullo scivolo». Quale articolo è dentro «sullo»?'
      options: [il, lo, la]
      answer: lo
      hint: two-parts
      wrongHints: { il: end, la: end }
      explanation: '«Sullo» è formata da «su» e «lo»: lo scivolo.'
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: '«Torno dal mercato». Quale articolo è dentro «dal»?'
      options: [lo, la, il]
      answer: il
      hint: article-first
      wrongHints: { lo: end, la: end }
      explanation: '«Dal» è formata da «da» e «il»: il mercato.'
    - id: 208
      type: gapDrag
      instruction: gap-split
      prompt: '«Della» si divide in ___ e ___.'
      options: [la, le, da, di]
      answer: [di, la]
      hint: two-parts
      wrongHints: { da: changes, le: end }
      explanation: '«Della» è formata da «di» e «la». «Di» diventa «de».'
    - id: 209
      type: gapDrag
      instruction: gap-split
      prompt: '«Sugli» si divide in ___ e ___.'
      options: [in, i, su, gli]
      answer: [su, gli]
      hint: two-parts
      wrongHints: { i: end, in: start }
      explanation: "«Sugli» è formata dalla preposizione «su» e dall'articolo «gli»."
    - id: 210
      type: gapDrag
      instruction: gap-split
      prompt: '«Nelle» si divide in ___ e ___.'
      options: [la, in, di, le]
      answer: [in, le]
      hint: two-parts
      wrongHints: { di: changes, la: end }
      explanation: '«Nelle» è formata da «in» e «le». «In» diventa «ne».'
    - id: 211
      type: gapDrag
      instruction: gap-split
      prompt: '«Ai» si divide in ___ e ___.'
      options: [il, da, i, a]
      answer: [a, i]
      hint: two-parts
      wrongHints: { da: start, il: end }
      explanation: "«Ai» è formata dalla preposizione «a» e dall'articolo «i»."
    - id: 212
      type: gapDrag
      instruction: gap-split
      prompt: '«Dallo» si divide in ___ e ___.'
      options: [di, il, lo, da]
      answer: [da, lo]
      hint: two-parts
      wrongHints: { di: start, il: end }
      explanation: "«Dallo» è formata dalla preposizione «da» e dall'articolo «lo»."
  3:
    - id: 301
      type: gapDrag
      instruction: gap-preposition
      prompt: Metto il diario ___ zaino.
      options: [nel, nella, nello]
      answer: nello
      hint: article-first
      wrongHints: { nel: first-letters, nella: gender }
      explanation: Si dice «lo zaino», quindi «nello zaino».
    - id: 302
      type: gapDrag
      instruction: gap-preposition
      prompt: Il pettirosso canta ___ albero.
      options: [sul, sugli, sull']
      answer: sull'
      hint: article-first
      wrongHints: { sul: first-letters, sugli: number }
      explanation: Si dice «l'albero», quindi «sull'albero».
    - id: 303
      type: gapDrag
      instruction: gap-preposition
      prompt: Ecco la tana ___ scoiattoli.
      options: [dello, dei, degli]
      answer: degli
      hint: article-first
      wrongHints: { dei: first-letters, dello: number }
      explanation: Si dice «gli scoiattoli», quindi «degli scoiattoli».
    - id: 304
      type: gapDrag
      instruction: gap-preposition
      prompt: La contadina dà il fieno ___ mucche.
      options: [alla, alle, ai]
      answer: alle
      hint: article-first
      wrongHints: { alla: number, ai: gender }
      explanation: Si dice «le mucche», quindi «alle mucche».
    - id: 305
      type: gapDrag
      instruction: gap-preposition
      prompt: Il sole entra ___ finestra.
      options: [dalla, dalle, dal]
      answer: dalla
      hint: article-first
      wrongHints: { dal: gender, dalle: number }
      explanation: Si dice «la finestra», quindi «dalla finestra».
    - id: 306
      type: gapDrag
      instruction: gap-preposition
      prompt: Mi guardo ___ specchio.
      options: [al, allo, agli]
      answer: allo
      hint: article-first
      wrongHints: { al: first-letters, agli: number }
      explanation: Si dice «lo specchio», quindi «allo specchio».
    - id: 307
      type: gapDrag
      instruction: gap-preposition
      prompt: Le farfalle si posano ___ fiori.
      options: [sui, sugli, sulle]
      answer: sui
      hint: article-first
      wrongHints: { sugli: first-letters, sulle: gender }
      explanation: Si dice «i fiori», quindi «sui fiori».
    - id: 308
      type: gapDrag
      instruction: gap-preposition
      prompt: I cappotti sono ___ armadi.
      options: [negli, nei, nelle]
      answer: negli
      hint: article-first
      wrongHints: { nei: first-letters, nelle: gender }
      explanation: Si dice «gli armadi», quindi «negli armadi».
    - id: 309
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «dello»?
      options: [zucchero, sale, farina]
      answer: zucchero
      hint: article-first
      wrongHints: { sale: first-letters, farina: gender }
      explanation: Si dice «lo zucchero», quindi «il sapore dello zucchero».
    - id: 310
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «agli»?
      options: [amiche, maestri, alunni]
      answer: alunni
      hint: article-first
      wrongHints: { maestri: first-letters, amiche: gender }
      explanation: Si dice «gli alunni», quindi «agli alunni».
    - id: 311
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «nel»?
      options: [fiume, laghi, stagno]
      answer: fiume
      hint: article-first
      wrongHints: { stagno: first-letters, laghi: number }
      explanation: Si dice «il fiume», quindi «nel fiume».
    - id: 312
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «sulle»?
      options: [gradini, scale, sedia]
      answer: scale
      hint: article-first
      wrongHints: { gradini: gender, sedia: number }
      explanation: Si dice «le scale», quindi «sulle scale».
