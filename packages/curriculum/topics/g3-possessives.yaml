title: Gli aggettivi possessivi
order: 2
picture: backpack
restsOn: [g3-pronouns, g2-adjectives]
rule: "L'aggettivo possessivo dice di chi è qualcosa: mio, tuo, suo, nostro, vostro, loro. Concorda con il nome che accompagna. Solo «loro» non cambia mai."
instructions:
  tap-possessive: Tocca l'aggettivo possessivo.
  gap-possessive: Metti il possessivo giusto nello spazio.
hints:
  whose: 'Il possessivo dice a chi appartiene qualcosa. Chiediti: di chi è?'
  noun: "Hai scelto un nome. Cerca l'aggettivo che dice di chi è qualcosa."
  quality: Questo aggettivo dice com'è qualcosa. Il possessivo invece dice di chi è.
  agree: Guarda il nome dopo lo spazio. È maschile o femminile? È singolare o plurale?
  gender: 'Guarda il nome che va con il possessivo: è maschile o femminile?'
  number: 'Guarda il nome che va con il possessivo: è singolare o plurale?'
  person: 'Guarda chi possiede: è chi parla, chi ascolta o qualcun altro?'
  owners: 'Conta chi possiede: è una persona sola o sono più persone?'
  to-me: "«Mi» vuol dire «a me»: è un pronome. Cerca l'aggettivo che dice di chi è qualcosa."
  same-gender: Il nome che hai scelto è maschile o femminile? E il possessivo?
  same-number: Il nome che hai scelto è singolare o plurale? E il possessivo?
  group: Guarda chi c'è nel gruppo. C'è chi parla? C'è chi ascolta?
  not-name: Cerca la parola che dice di chi è qualcosa, ma non è un nome di persona.
  family: Il possessivo può dire di chi è parente una persona. Quale parola lo dice?
  each-word: "Leggi una parola alla volta: dice di chi è qualcosa, oppure dice com'è?"
  try-nouns: Di' il possessivo davanti a ogni nome. Con quale va d'accordo?
  who-owns: "Guarda chi possiede: è una persona o più di una? C'è chi parla? C'è chi ascolta?"
lessons:
  1:
    schema:
      - sign: aggettivo
        term: aggettivo possessivo
        test: Dice di chi è? Mio, tuo, suo; mia, tua, sua; miei, tue…
        example: Il <mio:aggettivo> letto. Le <sue:aggettivo> calze.
      - picture: artist-palette
        term: aggettivo qualificativo
        test: Dice com'è? Allora non è un possessivo.
        example: Il letto <morbido>.
    steps:
      - lapis: Cerco la parola che dice di chi è la palla.
        show: La tua palla è grande.
        picture: soccer-ball
      - lapis: "Provo «grande»: dice com'è, non di chi è."
        show: La tua palla è <grande>.
        picture: soccer-ball
        silent: yes
      - lapis: Di chi è la palla? È tua! «Tua» è l'aggettivo possessivo.
        show: La <tua:aggettivo> palla è grande.
        picture: soccer-ball
        silent: yes
    practice:
      lapis: 'Ora prova tu. Di chi è il coniglio? È suo: tocca «suo».'
      type: tapWord
      prompt: Il suo coniglio salta.
      options: [Il, suo, coniglio, salta]
      answer: suo
      explanation: '«Suo» dice di chi è il coniglio: è un aggettivo possessivo.'
      signs: { suo: aggettivo }
  2:
    schema:
      - picture: closed-book
        term: mio, tuo, suo, nostro, vostro
        test: Il nome è maschile singolare?
        example: Il <mio:aggettivo> libro.
      - picture: pen
        term: mia, tua, sua, nostra, vostra
        test: Il nome è femminile singolare?
        example: La <mia:aggettivo> penna.
      - picture: books
        term: miei, tuoi, suoi, nostri, vostri
        test: Il nome è maschile plurale?
        example: I <miei:aggettivo> libri.
      - picture: pen x2
        term: mie, tue, sue, nostre, vostre
        test: Il nome è femminile plurale?
        example: Le <mie:aggettivo> penne.
    steps:
      - lapis: La chitarra è di Marco. Dico «suo» oppure «sua»?
        show: "Marco suona\nla ___ chitarra."
        picture: guitar
      - lapis: 'Non guardo Marco, guardo la cosa: «la chitarra» è femminile singolare.'
        show: "Marco suona\n<la> ___ <chitarra>."
        picture: guitar
        silent: yes
      - lapis: Allora anche il possessivo è femminile singolare.
        show: 'Marco suona

          la <sua:aggettivo> <chitarra:nome>.'
        picture: guitar
    practice:
      lapis: 'Ora prova tu. «I pesci» è maschile plurale: tocca «suoi».'
      type: gapDrag
      prompt: Eva guarda i ___ pesci.
      options: [sue, suoi, suo]
      answer: suoi
      explanation: 'I suoi pesci: «suoi» concorda con «pesci», non con «Eva».'
      signs: { suoi: aggettivo, pesci: nome }
  3:
    schema:
      - picture: speaking-head
        term: mio, nostro
        test: 'È di chi parla? Io: «mio». Noi: «nostro».'
        example: <Noi> e il <nostro:aggettivo> treno.
      - picture: ear
        term: tuo, vostro
        test: 'È di chi ascolta? Tu: «tuo». Voi: «vostro».'
        example: <Voi> e il <vostro:aggettivo> treno.
      - picture: bust-in-silhouette
        term: suo
        test: È di un'altra persona, una sola?
        example: <Ugo> e i <suoi:aggettivo> treni.
      - picture: busts-in-silhouette
        term: loro
        test: È di altre persone, due o più? «Loro» non cambia mai.
        example: <Ugo ed Eva> e i <loro:aggettivo> treni.
    steps:
      - lapis: 'Per scegliere il possessivo chiedo: di chi è la casa?'
        show: 'Ugo e Lia hanno una casa.

          È la ___ casa.'
      - lapis: 'La casa è una, ma io conto le persone: sono due.'
        show: '<Ugo> e <Lia> hanno una casa.

          È la ___ casa.'
        silent: yes
      - lapis: È di due persone di cui parlo. Allora dico «loro».
        show: 'Ugo e Lia hanno una casa.

          È la <loro:aggettivo> casa.'
        aloud: È la loro casa.
    practice:
      lapis: 'Ora prova tu. Le bici sono di una persona sola: tocca «sue».'
      type: gapDrag
      prompt: Ivan ha due bici. Sono le ___ bici.
      options: [loro, sue, nostre]
      answer: sue
      explanation: 'Le bici sono due, ma Ivan è uno solo: sono le sue bici.'
      signs: { sue: aggettivo }
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-possessive
      picture: cat
      prompt: Il mio gatto dorme.
      say: Il mio gatto dorme.
      options: [Il, mio, gatto, dorme]
      answer: mio
      hint: whose
      wrongHints: { gatto: noun }
      clue: «Dorme» dice che cosa fa il gatto. Quale parola dice di chi è?
      clueMarks: [gatto]
      explanation: '«Mio» dice di chi è il gatto: è un aggettivo possessivo.'
      signs: { mio: aggettivo, gatto: nome }
    - id: 102
      type: tapWord
      instruction: tap-possessive
      picture: bicycle
      prompt: La tua bici è rossa.
      say: La tua bici è rossa.
      options: [La, tua, bici, è, rossa]
      answer: tua
      hint: whose
      wrongHints: { bici: noun, rossa: quality }
      clue: Com'è la bici? Rossa. E di chi è la bici?
      clueMarks: [bici]
      explanation: "«Tua» dice di chi è la bici. «Rossa» dice com'è."
      signs: { tua: aggettivo, bici: nome }
    - id: 103
      type: tapWord
      instruction: tap-possessive
      picture: billed-cap
      prompt: Amir cerca il suo cappello.
      say: Amir cerca il suo cappello.
      options: [Amir, cerca, il, suo, cappello]
      answer: suo
      hint: not-name
      wrongHints: { Amir: noun, cappello: noun }
      clue: Il cappello è di Amir. Quale altra parola lo dice?
      clueMarks: [cappello]
      explanation: '«Suo» dice di chi è il cappello: è di Amir.'
      signs: { suo: aggettivo, cappello: nome }
    - id: 104
      type: tapWord
      instruction: tap-possessive
      prompt: Mia sorella suona il flauto.
      options: [Mia, sorella, suona, il, flauto]
      answer: Mia
      hint: family
      wrongHints: { sorella: noun, flauto: noun }
      clue: «Suona» dice che cosa fa la sorella. Ma è la sorella di chi?
      clueMarks: [sorella]
      explanation: '«Mia» dice di chi è la sorella: è un aggettivo possessivo.'
      signs: { Mia: aggettivo, sorella: nome }
    - id: 105
      type: tapWord
      instruction: tap-possessive
      prompt: Ecco il tuo quaderno nuovo.
      options: [Ecco, il, tuo, quaderno, nuovo]
      answer: tuo
      hint: whose
      wrongHints: { quaderno: noun, nuovo: quality }
      clue: Com'è il quaderno? Nuovo. E di chi è?
      clueMarks: [quaderno]
      explanation: "«Tuo» dice di chi è il quaderno. «Nuovo» dice com'è."
      signs: { tuo: aggettivo, quaderno: nome }
    - id: 106
      type: tapWord
      instruction: tap-possessive
      picture: potted-plant
      prompt: Elena annaffia la sua pianta.
      say: Elena annaffia la sua pianta.
      options: [Elena, annaffia, la, sua, pianta]
      answer: sua
      hint: not-name
      wrongHints: { Elena: noun, pianta: noun }
      clue: La pianta è di Elena. Quale altra parola lo dice?
      clueMarks: [pianta]
      explanation: '«Sua» dice di chi è la pianta: è di Elena.'
      signs: { sua: aggettivo, pianta: nome }
    - id: 107
      type: tapWord
      instruction: tap-possessive
      prompt: I miei calzini sono gialli.
      options: [I, miei, calzini, sono, gialli]
      answer: miei
      hint: whose
      wrongHints: { calzini: noun, gialli: quality }
      clue: Come sono i calzini? Gialli. E di chi sono?
      clueMarks: [calzini]
      explanation: '«Miei» dice di chi sono i calzini. «Gialli» dice come sono.'
      signs: { miei: aggettivo, calzini: nome }
    - id: 108
      type: tapWord
      instruction: tap-possessive
      picture: scissors
      prompt: Mi presti le tue forbici?
      say: Mi presti le tue forbici?
      options: [Mi, presti, le, tue, forbici]
      answer: tue
      hint: whose
      wrongHints: { forbici: noun, Mi: to-me }
      clue: «Presti» è il verbo. Quale parola dice di chi sono le forbici?
      clueMarks: [forbici]
      explanation: '«Tue» dice di chi sono le forbici: è un aggettivo possessivo.'
      signs: { tue: aggettivo, forbici: nome }
    - id: 109
      type: choice
      instruction: choose-word
      prompt: '«Il suo piccolo cane». Quale parola dice di chi è?'
      options: [suo, piccolo, cane]
      answer: suo
      hint: whose
      wrongHints: { piccolo: quality, cane: noun }
      clue: Com'è il cane? Piccolo. E di chi è il cane?
      clueMarks: [cane]
      explanation: "«Suo» dice di chi è il cane. «Piccolo» dice com'è."
      signs: { suo: aggettivo, cane: nome }
    - id: 110
      type: choice
      instruction: choose-word
      prompt: "«La mia sciarpa blu». Qual è l'aggettivo possessivo?"
      options: [sciarpa, mia, blu]
      answer: mia
      hint: whose
      wrongHints: { blu: quality, sciarpa: noun }
      clue: Com'è la sciarpa? Blu. E di chi è la sciarpa?
      clueMarks: [sciarpa]
      explanation: "«Mia» dice di chi è la sciarpa. «Blu» dice com'è."
      signs: { mia: aggettivo, sciarpa: nome }
    - id: 111
      type: sort
      instruction: sort-words
      prompt: Dice di chi è o com'è?
      groups: [Di chi è, Com'è]
      options: [tua, alto, mio, verde]
      answer: [mio, tua]
      hint: each-word
      clue: "«La casa è tua»: so di chi è, oppure com'è?"
      clueMarks: [tua]
      explanation: "«Mio» e «tua» dicono di chi è qualcosa. «Alto» e «verde» dicono com'è."
      signs: { mio: aggettivo, tua: aggettivo }
    - id: 112
      type: sort
      instruction: sort-words
      prompt: Quali aggettivi sono possessivi?
      groups: [Possessivi, Qualificativi]
      options: [dolce, suo, mia, tuo]
      answer: [suo, mia, tuo]
      hint: each-word
      clue: "«Il gelato è dolce»: so di chi è, oppure com'è?"
      clueMarks: [dolce]
      explanation: «Suo», «mia» e «tuo» dicono di chi è una cosa. «Dolce» dice com'è.
      signs: { suo: aggettivo, mia: aggettivo, tuo: aggettivo }
  2:
    - id: 201
      type: gapDrag
      instruction: gap-possessive
      picture: running-shoe x2
      prompt: Le ___ scarpe sono bagnate.
      say: Le ___ scarpe sono bagnate.
      options: [mia, miei, mie]
      answer: mie
      hint: agree
      wrongHints: { miei: gender, mia: number }
      clue: Una sola è «la mia scarpa». E se sono due?
      clueMarks: [Le, scarpe]
      explanation: 'Le mie scarpe: «scarpe» è femminile plurale, come «mie».'
      signs: { mie: aggettivo, scarpe: nome }
    - id: 202
      type: gapDrag
      instruction: gap-possessive
      picture: glasses
      prompt: Dove sono i ___ occhiali?
      say: Dove sono i ___ occhiali?
      options: [tuoi, tuo, tue]
      answer: tuoi
      hint: agree
      wrongHints: { tue: gender, tuo: number }
      clue: «Gli occhiali» è plurale. Maschile o femminile?
      clueMarks: [i, occhiali]
      explanation: 'I tuoi occhiali: «occhiali» è maschile plurale, come «tuoi».'
      signs: { tuoi: aggettivo, occhiali: nome }
    - id: 203
      type: gapDrag
      instruction: gap-possessive
      prompt: Paolo riordina la ___ camera.
      options: [sua, sue, suo]
      answer: sua
      hint: agree
      wrongHints: { suo: gender, sue: number }
      clue: 'Non guardo Paolo: «la camera» è maschile o femminile?'
      clueMarks: [la, camera]
      explanation: 'La sua camera: «sua» concorda con «camera», non con «Paolo».'
      signs: { sua: aggettivo, camera: nome }
    - id: 204
      type: gapDrag
      instruction: gap-possessive
      prompt: Anna gonfia il ___ pallone.
      options: [sua, suoi, suo]
      answer: suo
      hint: agree
      wrongHints: { sua: gender, suoi: number }
      clue: 'Non guardo Anna: «il pallone» è maschile o femminile?'
      clueMarks: [il, pallone]
      explanation: 'Il suo pallone: «suo» concorda con «pallone», non con «Anna».'
      signs: { suo: aggettivo, pallone: nome }
    - id: 205
      type: gapDrag
      instruction: gap-possessive
      prompt: La ___ scuola ha un orto.
      options: [nostra, nostre, nostro]
      answer: nostra
      hint: agree
      wrongHints: { nostro: gender, nostre: number }
      clue: Dico «il nostro orto». E con «la scuola»?
      clueMarks: [La, scuola]
      explanation: 'La nostra scuola: «scuola» è femminile singolare, come «nostra».'
      signs: { nostra: aggettivo, scuola: nome }
    - id: 206
      type: gapDrag
      instruction: gap-possessive
      prompt: Appendete qui i ___ disegni.
      options: [vostro, vostre, vostri]
      answer: vostri
      hint: agree
      wrongHints: { vostre: gender, vostro: number }
      clue: Uno solo è «il vostro disegno». E se sono tanti?
      clueMarks: [i, disegni]
      explanation: 'I vostri disegni: «disegni» è maschile plurale, come «vostri».'
      signs: { vostri: aggettivo, disegni: nome }
    - id: 207
      type: gapDrag
      instruction: gap-possessive
      prompt: Oggi arrivano i ___ zii.
      options: [mio, miei, mie]
      answer: miei
      hint: agree
      wrongHints: { mie: gender, mio: number }
      clue: Se sono donne dico «le mie zie». E con «zii»?
      clueMarks: [i, zii]
      explanation: 'I miei zii: «zii» è maschile plurale, come «miei».'
      signs: { miei: aggettivo, zii: nome }
    - id: 208
      type: gapDrag
      instruction: gap-possessive
      prompt: Karim tempera le ___ matite.
      options: [suoi, sue, sua]
      answer: sue
      hint: agree
      wrongHints: { suoi: gender, sua: number }
      clue: 'Non guardo Karim. Una sola è «la sua matita». E se sono tante?'
      clueMarks: [le, matite]
      explanation: 'Le sue matite: «sue» concorda con «matite», che è femminile plurale.'
      signs: { sue: aggettivo, matite: nome }
    - id: 209
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «nostre»?
      look: [nostre]
      options: [borsa, valigie, zaini]
      answer: valigie
      hint: try-nouns
      wrongHints: { zaini: same-gender, borsa: same-number }
      clue: Dico «le nostre». Quale nome va con «le»?
      clueMarks: [nostr<e>]
      explanation: 'Le nostre valigie: le due parole sono femminili plurali.'
      signs: { nostre: aggettivo, valigie: nome }
    - id: 210
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «tuo»?
      look: [tuo]
      options: [giacca, ombrello, stivali]
      answer: ombrello
      hint: try-nouns
      wrongHints: { giacca: same-gender, stivali: same-number }
      clue: Dico «il tuo». Quale nome è maschile singolare?
      clueMarks: [tu<o>]
      explanation: 'Il tuo ombrello: le due parole sono maschili singolari.'
      signs: { tuo: aggettivo, ombrello: nome }
    - id: 211
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «suoi»?
      look: [suoi]
      options: [guanti, calze, berretto]
      answer: guanti
      hint: try-nouns
      wrongHints: { calze: same-gender, berretto: same-number }
      clue: Dico «i suoi». Quale nome va con «i»?
      clueMarks: [suo<i>]
      explanation: 'I suoi guanti: le due parole sono maschili plurali.'
      signs: { suoi: aggettivo, guanti: nome }
    - id: 212
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «vostra»?
      look: [vostra]
      options: [casa, finestre, giardino]
      answer: casa
      hint: try-nouns
      wrongHints: { giardino: same-gender, finestre: same-number }
      clue: Dico «la vostra». Quale nome va con «la»?
      clueMarks: [vostr<a>]
      explanation: 'La vostra casa: le due parole sono femminili singolari.'
      signs: { vostra: aggettivo, casa: nome }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-possessive
      prompt: Ada e Leo hanno un cane. È il ___ cane.
      options: [vostro, loro, suo]
      answer: loro
      hint: who-owns
      wrongHints: { suo: owners, vostro: person }
      clue: Parlo di Ada e Leo, non con Ada e Leo. Quante persone sono?
      clueMarks: [Ada, Leo]
      explanation: 'Il cane è di Ada e Leo, due persone di cui parlo: è il loro cane.'
      signs: { loro: aggettivo }
    - id: 302
      type: gapDrag
      instruction: gap-possessive
      prompt: Noi abbiamo una tenda. È la ___ tenda.
      options: [vostra, nostra, mia]
      answer: nostra
      hint: who-owns
      wrongHints: { mia: owners, vostra: person }
      clue: La tenda è di più persone. C'è anche chi parla?
      clueMarks: [Noi]
      explanation: "La tenda è di più persone, e c'è anche chi parla: è la nostra tenda."
      signs: { nostra: aggettivo, Noi: pronome }
    - id: 303
      type: gapDrag
      instruction: gap-possessive
      prompt: Voi avete un orto. È il ___ orto.
      options: [nostro, tuo, vostro]
      answer: vostro
      hint: who-owns
      wrongHints: { tuo: owners, nostro: person }
      clue: L'orto è di più persone. Parlano o ascoltano?
      clueMarks: [Voi]
      explanation: "L'orto è di più persone che ascoltano: è il vostro orto."
      signs: { vostro: aggettivo, Voi: pronome }
    - id: 304
      type: gapDrag
      instruction: gap-possessive
      prompt: Sofia ha due criceti. Sono i ___ criceti.
      options: [loro, tuoi, suoi]
      answer: suoi
      hint: who-owns
      wrongHints: { loro: owners, tuoi: person }
      clue: Parlo di Sofia, non di te. Conta le persone, non i criceti.
      clueMarks: [Sofia]
      explanation: 'I criceti sono di Sofia, una persona sola di cui parlo: sono i suoi criceti.'
      signs: { suoi: aggettivo }
    - id: 305
      type: gapDrag
      instruction: gap-possessive
      prompt: I nonni hanno una barca. È la ___ barca.
      options: [sua, loro, nostra]
      answer: loro
      hint: who-owns
      wrongHints: { sua: owners, nostra: person }
      clue: La barca è dei nonni, non è anche mia. Una persona o più persone?
      clueMarks: [I nonni]
      explanation: 'La barca è dei nonni, più persone di cui parlo: è la loro barca.'
      signs: { loro: aggettivo }
    - id: 306
      type: gapDrag
      instruction: gap-possessive
      prompt: Tu hai tre biglie. Sono le ___ biglie.
      options: [vostre, sue, tue]
      answer: tue
      hint: who-owns
      wrongHints: { vostre: owners, sue: person }
      clue: Le biglie sono tre, ma le hai soltanto tu.
      clueMarks: [Tu]
      explanation: 'Le biglie sono di una persona sola, quella che ascolta: sono le tue biglie.'
      signs: { tue: aggettivo, Tu: pronome }
    - id: 307
      type: gapDrag
      instruction: gap-possessive
      prompt: Io ho i pattini. Sono i ___ pattini.
      options: [suoi, miei, nostri]
      answer: miei
      hint: who-owns
      wrongHints: { nostri: owners, suoi: person }
      clue: I pattini sono due, ma li ho soltanto io.
      clueMarks: [Io]
      explanation: 'I pattini sono di una persona sola, quella che parla: sono i miei pattini.'
      signs: { miei: aggettivo, Io: pronome }
    - id: 308
      type: gapDrag
      instruction: gap-possessive
      prompt: Le zie hanno un gatto. È il ___ gatto.
      options: [suo, loro, vostro]
      answer: loro
      hint: who-owns
      wrongHints: { suo: owners, vostro: person }
      clue: Parlo delle zie, non con le zie. Una persona o più persone?
      clueMarks: [Le zie]
      explanation: 'Il gatto è delle zie, più persone di cui parlo: è il loro gatto.'
      signs: { loro: aggettivo }
    - id: 309
      type: choice
      instruction: choose-answer
      prompt: I libri appartengono a Luca. Come puoi dire?
      options: [i suoi libri, i loro libri, i miei libri]
      answer: i suoi libri
      hint: who-owns
      wrongHints: { i loro libri: owners, i miei libri: person }
      clue: Parlo di Luca, non di me. Conta le persone, non i libri.
      clueMarks: [Luca]
      explanation: 'I libri sono di Luca, una persona sola di cui parlo: sono i suoi libri.'
      signs: { suoi: aggettivo }
    - id: 310
      type: choice
      instruction: choose-answer
      prompt: La palla appartiene a me e a Irene. Come dico?
      options: [la loro palla, la vostra palla, la nostra palla]
      answer: la nostra palla
      hint: who-owns
      wrongHints: { la vostra palla: group, la loro palla: group }
      clue: 'Io e Irene insieme: siamo «noi» oppure «voi»?'
      clueMarks: [me, Irene]
      explanation: 'Io e Irene siamo «noi»: è la nostra palla.'
      signs: { nostra: aggettivo }
    - id: 311
      type: gapDrag
      instruction: gap-possessive
      prompt: Tu e Samir avete un gioco. È il ___ gioco.
      options: [suo, nostro, vostro]
      answer: vostro
      hint: who-owns
      wrongHints: { nostro: group, suo: owners }
      clue: 'Tu e Samir insieme: il pronome è «noi» o «voi»?'
      clueMarks: [Tu e Samir]
      explanation: 'Tu e Samir siete «voi»: è il vostro gioco.'
      signs: { vostro: aggettivo }
    - id: 312
      type: choice
      instruction: choose-answer
      prompt: Le felpe sono di Mei e Nina. Come puoi dire?
      options: [le sue felpe, le loro felpe, le tue felpe]
      answer: le loro felpe
      hint: who-owns
      wrongHints: { le sue felpe: owners, le tue felpe: person }
      clue: 'Conto le persone: Mei, Nina. Una o più di una?'
      clueMarks: [Mei, Nina]
      explanation: 'Mei e Nina sono due persone: sono le loro felpe.'
      signs: { loro: aggettivo }
