title: Il verbo avere
order: 7
picture: wrapped-gift
restsOn: [g2-essere, g1-verbs]
rule: Il verbo avere dice che cosa possiedi o che cosa senti. Io ho, tu hai, lui o lei ha, noi abbiamo, voi avete, loro hanno. «Ho», «hai», «ha» e «hanno» cominciano con l'H.
instructions:
  choose-person: Tocca la persona che va con il verbo.
hints:
  who: Guarda di chi parla la frase. Il verbo avere cambia con la persona.
  ho: "«Io» va con «ho». Persona e verbo devono andare d'accordo."
  hai: "«Tu» va con «hai». Persona e verbo devono andare d'accordo."
  ha: '«Lui», «lei» o una cosa sola vanno con «ha». Di chi parla la frase?'
  two-people: Qui le persone sono due. Insieme sono «noi», «voi» o «loro»?
  meaning: «Essere» dice chi è, com'è o dov'è qualcuno. «Avere» dice che cosa possiede o sente.
  essere-means: Il verbo essere dice chi è, com'è o dov'è qualcuno o qualcosa.
  avere-means: Il verbo avere dice che cosa qualcuno possiede o sente, come fame o sete.
  which-person: Guarda il verbo. Ripeti il verbo avere con ogni persona, finché lo trovi.
  age: La frase dice un'età. Pensa al verbo che usi per dire i tuoi anni.
  one-or-many: Hai scelto un verbo che si usa per più persone. Qui si parla di uno solo o di tanti?
  abbiamo: '«Noi» va con «abbiamo»: vuol dire io e altri. Di chi parla la frase?'
  avete: '«Voi» va con «avete»: vuol dire tu e altri. Di chi parla la frase?'
  hanno: '«Loro» va con «hanno»: vuol dire altri, senza me e te. Di chi parla la frase?'
  not-noi: 'Questa forma del verbo va con «loro». Guarda la prima parola della frase.'
  swap-noun: "Al posto delle prime due parole di' «lui», «lei» o «loro». Poi scegli il verbo."
  find-verb: 'Guarda il verbo di ogni frase. Ripeti i verbi essere e avere, finché lo trovi.'
  quality-or-noun: 'Una qualità va con «essere». Il nome di una cosa che senti va con «avere».'
  ailment: 'La tosse è un disturbo, come la febbre. Quale verbo usi con «la febbre»?'
lessons:
  1:
    schema:
      - picture: person-raising-hand
        term: IO HO
        test: Parlo di me?
        example: Io <ho:verbo> un libro.
      - picture: index-pointing-at-the-viewer
        term: TU HAI
        test: Parlo a te?
        example: Tu <hai:verbo> un libro.
      - picture: girl
        term: LUI HA, LEI HA
        test: Parlo di un'altra persona, di un animale o di una cosa?
        example: Lei <ha:verbo> un libro.
    steps:
      - lapis: Il verbo avere cambia con la persona. Parlo di me e dico «ho».
        show: <Io> <ho:verbo> una palla.
        picture: soccer-ball
      - lapis: Passo la palla a te. Con «tu» il verbo diventa «hai».
        show: <Tu> <hai:verbo> una palla.
        picture: soccer-ball
      - lapis: Ora la palla va a Nina. Con «lei» il verbo diventa «ha».
        show: <Lei> <ha:verbo> una palla.
        picture: soccer-ball
    practice:
      lapis: 'Ora tu. La frase comincia con «io»: tocca «ho».'
      type: gapDrag
      prompt: Io ___ una mela.
      options: [hai, ho, ha]
      answer: ho
      explanation: 'Con «io» si dice «ho»: io ho una mela.'
      signs: { ho: verbo }
  2:
    schema:
      - picture: bust-in-silhouette
        term: Una persona o una cosa
        test: È «io», «tu», oppure «lui» o «lei»?
        example: Io <ho:verbo>, tu <hai:verbo>, lei <ha:verbo>.
      - picture: people-hugging
        term: NOI ABBIAMO
        test: Ci sono io, insieme ad altri?
        example: Io e Leo <abbiamo:verbo> un cane.
      - picture: index-pointing-at-the-viewer
        term: VOI AVETE
        test: Ci sei tu insieme ad altri, senza di me?
        example: Tu e Leo <avete:verbo> un cane.
      - picture: busts-in-silhouette
        term: LORO HANNO
        test: Sono altre persone, o tanti animali?
        example: I gatti <hanno:verbo> i baffi.
    steps:
      - lapis: Prima guardo di chi parla la frase.
        show: <Tu e Teo> ___ sete.
      - lapis: Ci sei tu, insieme a Teo. Allora posso dire «voi».
        show: <Voi> ___ sete.
        silent: yes
      - lapis: Con «voi» il verbo avere è «avete».
        show: Tu e Teo <avete:verbo> sete.
    practice:
      lapis: 'Ora tu. Per «i nonni» dico «loro»: tocca «hanno».'
      type: gapDrag
      prompt: I nonni ___ un orto.
      options: [avete, hanno, abbiamo]
      answer: hanno
      explanation: 'I nonni sono più di uno, come «loro»: i nonni hanno un orto.'
      signs: { hanno: verbo }
  3:
    schema:
      - picture: mirror
        term: 'Essere: sono, sei, è, siamo…'
        test: Dice chi è qualcuno, com'è o dov'è?
        example: Ada <è:verbo> alta. Ada <è:verbo> a scuola.
      - picture: handbag
        term: 'Avere: ho, hai, ha, abbiamo…'
        test: Dice che cosa qualcuno possiede?
        example: Ada <ha:verbo> una bici.
      - picture: birthday-cake
        term: Ancora avere
        test: Dice che cosa senti, come fame o sonno? Dice gli anni?
        example: Ada <ha:verbo> sete. Ada <ha:verbo> sei anni.
    steps:
      - lapis: Essere o avere? Guardo le parole dopo lo spazio.
        show: Nina ___ <un palloncino>.
        picture: balloon
      - lapis: 'Il palloncino è suo: Nina lo possiede. Serve il verbo avere.'
        show: Nina <ha:verbo> un palloncino.
        picture: balloon
      - lapis: «Contenta» invece dice com'è Nina. Serve il verbo essere.
        show: Nina <è:verbo> <contenta>.
        picture: grinning-face
    practice:
      lapis: 'Ora tu. «In cucina» dice dove: serve il verbo essere. Tocca «è».'
      type: gapDrag
      prompt: Ugo ___ in cucina.
      options: [ha, è]
      answer: è
      explanation: "La frase dice dov'è Ugo: serve «è», del verbo essere."
      signs: { è: verbo }
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-word
      picture: kite
      prompt: Io ___ un aquilone.
      say: Io ___ un aquilone.
      options: [ho, hai, ha]
      answer: ho
      hint: who
      wrongHints: { hai: hai, ha: ha }
      clue: Tu hai un aquilone, lei ha un aquilone. E io?
      clueMarks: [Io]
      explanation: Chi parla dice «io ho». «Hai» va con «tu», «ha» va con «lui» o «lei».
      signs: { ho: verbo }
    - id: 102
      type: gapDrag
      instruction: gap-word
      picture: cat
      prompt: Tu ___ un gatto.
      say: Tu ___ un gatto.
      options: [hai, ho, ha]
      answer: hai
      hint: who
      wrongHints: { ho: ho, ha: ha }
      clue: Io ho un gatto, lui ha un gatto. E tu?
      clueMarks: [Tu]
      explanation: 'Con «tu» si dice «hai»: tu hai un gatto.'
      signs: { hai: verbo }
    - id: 103
      type: gapDrag
      instruction: gap-word
      picture: glasses
      prompt: Lei ___ gli occhiali.
      say: Lei ___ gli occhiali.
      options: [ha, ho, hai]
      answer: ha
      hint: who
      wrongHints: { ho: ho, hai: hai }
      clue: Io ho gli occhiali, tu hai gli occhiali. E lei?
      clueMarks: [Lei]
      explanation: 'Con «lei» si dice «ha»: lei ha gli occhiali.'
      signs: { ha: verbo }
    - id: 104
      type: choice
      instruction: choose-person
      prompt: '___ ho due fratelli.'
      options: [Lei, Tu, Io]
      answer: Io
      hint: which-person
      wrongHints: { Tu: hai, Lei: ha }
      clue: Tu hai due fratelli, lei ha due fratelli. Chi va con «ho»?
      clueMarks: [ho]
      explanation: 'Quando parlo di me uso «io» e il verbo diventa «ho»: io ho due fratelli.'
      signs: { ho: verbo }
    - id: 105
      type: gapDrag
      instruction: gap-word
      picture: umbrella
      prompt: Lui ___ un ombrello.
      say: Lui ___ un ombrello.
      options: [ha, ho, hai]
      answer: ha
      hint: who
      wrongHints: { hai: hai, ho: ho }
      clue: Io ho un ombrello, tu hai un ombrello. E lui?
      clueMarks: [Lui]
      explanation: 'Con «lui» si dice «ha»: lui ha un ombrello.'
      signs: { ha: verbo }
    - id: 106
      type: gapDrag
      instruction: gap-word
      picture: pencil
      prompt: Tu ___ una matita?
      say: Tu ___ una matita?
      options: [ha, hai, ho]
      answer: hai
      hint: who
      wrongHints: { ha: ha, ho: ho }
      clue: Io ho una matita, lei ha una matita. E tu?
      clueMarks: [Tu]
      explanation: 'Con «tu» si dice «hai», anche nelle domande: tu hai una matita?'
      signs: { hai: verbo }
    - id: 107
      type: choice
      instruction: choose-person
      picture: running-shoe x2
      prompt: '___ hai le scarpe nuove.'
      say: '___ hai le scarpe nuove.'
      options: [Lui, Tu, Io]
      answer: Tu
      hint: which-person
      wrongHints: { Io: ho, Lui: ha }
      clue: Io ho le scarpe, lui ha le scarpe. Chi va con «hai»?
      clueMarks: [hai]
      explanation: 'Quando parlo a te uso «tu» e il verbo diventa «hai»: tu hai le scarpe nuove.'
      signs: { hai: verbo }
    - id: 108
      type: gapDrag
      instruction: gap-word
      prompt: Io ___ sette anni.
      options: [hai, ho, ha]
      answer: ho
      hint: who
      wrongHints: { ha: ha, hai: hai }
      clue: Tu hai sette anni, lui ha sette anni. E io?
      clueMarks: [Io]
      explanation: 'Con «io» si dice «ho»: io ho sette anni.'
      signs: { ho: verbo }
    - id: 109
      type: gapDrag
      instruction: gap-word
      picture: bone
      prompt: Il cane ___ un osso.
      say: Il cane ___ un osso.
      options: [hai, ha, ho]
      answer: ha
      hint: swap-noun
      wrongHints: { ho: ho, hai: hai }
      clue: Per «il cane» dico «lui». Io ho, tu hai, lui…?
      clueMarks: [Il cane]
      explanation: 'Il cane è uno solo, come «lui»: il cane ha un osso.'
      signs: { ha: verbo }
    - id: 110
      type: choice
      instruction: choose-person
      picture: drum
      prompt: '___ ha un tamburo.'
      say: '___ ha un tamburo.'
      options: [Io, Lui, Tu]
      answer: Lui
      hint: which-person
      wrongHints: { Io: ho, Tu: hai }
      clue: Io ho un tamburo, tu hai un tamburo. Chi va con «ha»?
      clueMarks: [ha]
      explanation: "«Ha» si usa per parlare di un'altra persona, con «lui» o «lei»: lui ha un tamburo."
      signs: { ha: verbo }
    - id: 111
      type: gapDrag
      instruction: gap-word
      picture: backpack
      prompt: Oggi io ___ lo zaino.
      say: Oggi io ___ lo zaino.
      options: [ho, ha, hai]
      answer: ho
      hint: who
      wrongHints: { hai: hai, ha: ha }
      clue: Tu hai lo zaino, lei ha lo zaino. E io?
      clueMarks: [io]
      explanation: 'Con «io» si dice «ho»: io ho lo zaino.'
      signs: { ho: verbo }
    - id: 112
      type: gapDrag
      instruction: gap-word
      prompt: Quante figurine ___ tu?
      options: [hai, ha, ho]
      answer: hai
      hint: who
      wrongHints: { ho: ho, ha: ha }
      clue: Guarda l'ultima parola. Io ho tante figurine, e tu?
      clueMarks: [tu]
      explanation: '«Tu» è alla fine della domanda, e con «tu» si dice «hai».'
      signs: { hai: verbo }
  2:
    - id: 201
      type: gapDrag
      instruction: gap-word
      prompt: Noi ___ fame.
      options: [abbiamo, hanno, avete]
      answer: abbiamo
      hint: who
      wrongHints: { avete: avete, hanno: hanno }
      clue: Voi avete fame, loro hanno fame. E noi?
      clueMarks: [Noi]
      explanation: Con «noi» si dice «abbiamo». «Abbiamo fame» dice che cosa sentiamo.
      signs: { abbiamo: verbo }
    - id: 202
      type: gapDrag
      instruction: gap-word
      prompt: Voi ___ un bel giardino.
      options: [abbiamo, hai, avete]
      answer: avete
      hint: who
      wrongHints: { abbiamo: abbiamo, hai: hai }
      clue: Tu hai un giardino, noi abbiamo un giardino. E voi?
      clueMarks: [Voi]
      explanation: 'Con «voi» si dice «avete»: voi avete un bel giardino.'
      signs: { avete: verbo }
    - id: 203
      type: gapDrag
      instruction: gap-word
      prompt: Loro ___ sonno.
      options: [avete, hanno, ha]
      answer: hanno
      hint: who
      wrongHints: { avete: avete, ha: ha }
      clue: Noi abbiamo sonno, voi avete sonno. E loro?
      clueMarks: [Loro]
      explanation: Con «loro» si dice «hanno». «Hanno sonno» dice che cosa sentono.
      signs: { hanno: verbo }
    - id: 204
      type: choice
      instruction: choose-person
      picture: tent
      prompt: '___ abbiamo una tenda.'
      say: '___ abbiamo una tenda.'
      options: [Loro, Noi, Io, Voi]
      answer: Noi
      hint: which-person
      wrongHints: { Voi: avete, Loro: hanno, Io: ho }
      clue: Voi avete, loro hanno. Chi va con «abbiamo»?
      clueMarks: [abbiamo]
      explanation: '«Noi» vuol dire io e altri. Con «noi» il verbo avere diventa «abbiamo».'
      signs: { abbiamo: verbo }
    - id: 205
      type: gapDrag
      instruction: gap-word
      prompt: Io ___ molta sete.
      options: [hai, ho, ha, abbiamo]
      answer: ho
      hint: who
      wrongHints: { ha: ha, hai: hai, abbiamo: one-or-many }
      clue: Tu hai sete, noi abbiamo sete. E io?
      clueMarks: [Io]
      explanation: Con «io» si dice «ho». «Ho sete» dice che cosa sento.
      signs: { ho: verbo }
    - id: 206
      type: gapDrag
      instruction: gap-word
      picture: bird x3
      prompt: Gli uccelli ___ le ali.
      say: Gli uccelli ___ le ali.
      options: [ha, hanno, avete]
      answer: hanno
      hint: swap-noun
      wrongHints: { ha: ha, avete: avete }
      clue: Per «gli uccelli» dico «loro». Noi abbiamo, voi avete, loro…?
      clueMarks: [Gli uccelli]
      explanation: 'Gli uccelli sono tanti, come «loro»: gli uccelli hanno le ali.'
      signs: { hanno: verbo }
    - id: 207
      type: choice
      instruction: choose-person
      prompt: '___ avete caldo?'
      options: [Loro, Tu, Voi, Noi]
      answer: Voi
      hint: which-person
      wrongHints: { Noi: abbiamo, Tu: hai, Loro: hanno }
      clue: Tu hai caldo, noi abbiamo caldo. Chi va con «avete»?
      clueMarks: [avete]
      explanation: '«Voi» vuol dire tu e altri. Con «voi» il verbo avere diventa «avete».'
      signs: { avete: verbo }
    - id: 208
      type: gapDrag
      instruction: gap-word
      prompt: Io e Omar ___ un'idea.
      options: [ha, ho, hanno, abbiamo]
      answer: abbiamo
      hint: two-people
      wrongHints: { hanno: hanno }
      clue: "Io e Omar: nel gruppo ci sono anch'io. Dico «noi» o «loro»?"
      clueMarks: [Io e Omar]
      explanation: "«Io e Omar» vuol dire «noi»: noi abbiamo un'idea."
      signs: { abbiamo: verbo }
    - id: 209
      type: gapDrag
      instruction: gap-word
      picture: baby-chick
      prompt: Il pulcino ___ freddo.
      say: Il pulcino ___ freddo.
      options: [ha, hanno, hai]
      answer: ha
      hint: swap-noun
      wrongHints: { hanno: one-or-many, hai: hai }
      clue: Per «il pulcino» dico «lui». Io ho, tu hai, lui…?
      clueMarks: [Il pulcino]
      explanation: 'Il pulcino è uno solo, come «lui»: il pulcino ha freddo.'
      signs: { ha: verbo }
    - id: 210
      type: choice
      instruction: choose-person
      prompt: '___ hanno fretta.'
      options: [Lei, Noi, Voi, Loro]
      answer: Loro
      hint: which-person
      wrongHints: { Lei: ha, Voi: avete, Noi: abbiamo }
      clue: Noi abbiamo fretta, voi avete fretta. Chi va con «hanno»?
      clueMarks: [hanno]
      explanation: '«Loro» vuol dire altre persone. Con «loro» il verbo avere diventa «hanno».'
      signs: { hanno: verbo }
    - id: 211
      type: gapDrag
      instruction: gap-word
      prompt: Tu e Lia ___ ragione.
      options: [avete, abbiamo, hai]
      answer: avete
      hint: two-people
      wrongHints: { abbiamo: abbiamo }
      clue: 'Tu e Lia: io non faccio parte del gruppo. Dico «noi» o «voi»?'
      clueMarks: [Tu e Lia]
      explanation: '«Tu e Lia» vuol dire «voi»: voi avete ragione.'
      signs: { avete: verbo }
    - id: 212
      type: gapDrag
      instruction: gap-word
      prompt: Tu ___ voglia di giocare?
      options: [ha, ho, hai, avete]
      answer: hai
      hint: who
      wrongHints: { avete: one-or-many, ha: ha, ho: ho }
      clue: «Tu» è una persona sola. Io ho voglia di giocare, e tu?
      clueMarks: [Tu]
      explanation: 'Con «tu» si dice «hai»: tu hai voglia di giocare?'
      signs: { hai: verbo }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      picture: guitar
      prompt: Marta ___ una chitarra.
      say: Marta ___ una chitarra.
      options: [ha, è]
      answer: ha
      hint: meaning
      wrongHints: { è: essere-means }
      clue: 'Marta possiede la chitarra. Serve essere o avere?'
      clueMarks: [una chitarra]
      explanation: 'Marta possiede una chitarra: serve «ha», del verbo avere.'
      signs: { ha: verbo }
    - id: 302
      type: gapDrag
      instruction: gap-word
      picture: lion
      prompt: Il leone ___ forte.
      say: Il leone ___ forte.
      options: [ha, è]
      answer: è
      hint: meaning
      wrongHints: { ha: avere-means }
      clue: «Forte» dice com'è il leone o che cosa possiede?
      clueMarks: [forte]
      explanation: "La frase dice com'è il leone: serve «è», del verbo essere."
      signs: { è: verbo }
    - id: 303
      type: sort
      instruction: sort-sentences
      prompt: Essere o avere?
      groups: [Essere, Avere]
      options: [Tu sei felice., Io sono qui., Io ho un cane., Tu hai sete.]
      answer: [Io sono qui., Tu sei felice.]
      hint: find-verb
      clue: «Qui» dice dove. «Un cane» dice che cosa possiedo.
      clueMarks: [qui, un cane]
      explanation: '«Io sono» e «tu sei» sono forme di essere. «Io ho» e «tu hai» sono forme di avere.'
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: Stasera io ___ sonno.
      options: [sono, ho]
      answer: ho
      hint: meaning
      wrongHints: { sono: essere-means }
      clue: «Sonno» dice dove mi trovo o che cosa sento?
      clueMarks: [sonno]
      explanation: 'La frase dice che cosa sento: serve «ho», del verbo avere.'
      signs: { ho: verbo }
    - id: 305
      type: gapDrag
      instruction: gap-word
      picture: books
      prompt: Noi ___ in biblioteca.
      say: Noi ___ in biblioteca.
      options: [abbiamo, siamo]
      answer: siamo
      hint: meaning
      wrongHints: { abbiamo: avere-means }
      clue: Dove? In biblioteca. Quale verbo serve per dire dove?
      clueMarks: [in biblioteca]
      explanation: 'La frase dice dove siamo noi: serve il verbo essere.'
      signs: { siamo: verbo }
    - id: 306
      type: sort
      instruction: sort-sentences
      prompt: Essere o avere?
      groups: [Essere, Avere]
      options: [Voi avete fame., Lei ha un libro., Voi siete amici., Noi abbiamo caldo.]
      answer: [Voi siete amici.]
      hint: find-verb
      clue: «Amici» dice chi siete. «Fame» dice che cosa sentite.
      clueMarks: [amici, fame]
      explanation: "«Siete amici» dice chi siete: è il verbo essere. Nelle altre carte c'è il verbo avere."
    - id: 307
      type: gapDrag
      instruction: gap-word
      picture: rabbit x2
      prompt: I conigli ___ la coda.
      say: I conigli ___ la coda.
      options: [sono, hanno]
      answer: hanno
      hint: meaning
      wrongHints: { sono: essere-means }
      clue: 'Ogni coniglio possiede una coda. Serve essere o avere?'
      clueMarks: [la coda]
      explanation: 'I conigli possiedono la coda: serve «hanno», del verbo avere.'
      signs: { hanno: verbo }
    - id: 308
      type: gapDrag
      instruction: gap-word
      prompt: Tu ___ molto gentile.
      options: [hai, sei]
      answer: sei
      hint: meaning
      wrongHints: { hai: avere-means }
      clue: «Gentile» è una qualità o una cosa che possiedi?
      clueMarks: [gentile]
      explanation: 'La frase dice come sei tu: serve il verbo essere.'
      signs: { sei: verbo }
    - id: 309
      type: gapDrag
      instruction: gap-word
      prompt: Mio cugino ___ otto anni.
      options: [è, ha]
      answer: ha
      hint: age
      wrongHints: { è: essere-means }
      clue: '«È otto anni», «ha otto anni»: quale si può dire?'
      clueMarks: [otto anni]
      explanation: "Per dire l'età si usa il verbo avere: mio cugino ha otto anni."
      signs: { ha: verbo }
    - id: 310
      type: sort
      instruction: sort-sentences
      prompt: Essere o avere?
      groups: [Essere, Avere]
      options: [Noi siamo pronti., Loro sono a casa., Loro hanno freddo., Il mare è calmo.]
      answer: [Loro sono a casa., Il mare è calmo., Noi siamo pronti.]
      hint: find-verb
      clue: «A casa» dice dove. «Freddo» dice che cosa sentono.
      clueMarks: [a casa, freddo]
      explanation: '«Hanno freddo» dice che cosa sentono: è il verbo avere. Le altre carte usano «essere».'
    - id: 311
      type: gapDrag
      instruction: gap-words
      prompt: Leo ___ stanco e ___ fame.
      options: [è, ha]
      answer: [è, ha]
      hint: quality-or-noun
      clue: "Com'è Leo? Stanco. Che cosa sente? La fame."
      clueMarks: [stanco, fame]
      explanation: "«È stanco» dice com'è Leo. «Ha fame» dice che cosa sente."
      signs: { è: verbo, ha: verbo }
    - id: 312
      type: gapDrag
      instruction: gap-word
      prompt: Voi ___ la tosse?
      options: [avete, siete]
      answer: avete
      hint: ailment
      wrongHints: { siete: essere-means }
      clue: '«Siete la tosse», «avete la tosse»: quale si può dire?'
      clueMarks: [la tosse]
      explanation: 'Per i disturbi, come tosse e febbre, si usa il verbo avere: voi avete la tosse?'
      signs: { avete: verbo }
    - id: 313
      type: gapDrag
      instruction: gap-words
      prompt: Noi ___ fuori e ___ sete.
      options: [abbiamo, sono, siamo, hanno]
      answer: [siamo, abbiamo]
      hint: meaning
      wrongHints: { hanno: not-noi, sono: not-noi }
      clue: «Fuori» dice dove. «Sete» dice che cosa sentiamo.
      clueMarks: [fuori, sete]
      explanation: «Siamo fuori» dice dove. «Abbiamo sete» dice che cosa sentiamo.
      signs: { siamo: verbo, abbiamo: verbo }
