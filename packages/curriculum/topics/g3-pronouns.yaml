title: I pronomi personali
order: 1
picture: people-hugging
restsOn: [g2-subject-predicate, g2-gender]
rule: Il pronome sta al posto di un nome. Io, tu, lui, lei, noi, voi, loro dicono chi fa l'azione. Anche lo, la, li, le possono sostituire un nome.
instructions:
  gap-pronoun: Metti il pronome giusto nello spazio.
  replace-noun: Metti il pronome che sostituisce il nome.
  choose-pronoun: Tocca il pronome giusto.
hints:
  verb-ending: "Guarda come finisce il verbo: ti dice chi fa l'azione."
  singular: 'Hai scelto una forma singolare. Controlla: si parla di uno o di tanti?'
  plural: 'Hai scelto una forma plurale. Controlla: si parla di uno o di tanti?'
  person: 'Controlla la persona: è chi parla, chi ascolta o qualcun altro?'
  gender: Il pronome e il nome devono essere tutti e due maschili o tutti e due femminili.
  group: È più di una persona? Guarda se c'è chi parla. Se non c'è, guarda se c'è chi ascolta.
  replace: Trova il nome da sostituire. È singolare o plurale? È maschile o femminile?
  look-back: 'Guarda il pronome: è singolare o plurale? È maschile o femminile?'
  try-verb: Di' il verbo con il pronome che hai scelto. Resta uguale o devi cambiarlo?
  speaker-out: Questo pronome lascia fuori chi parla. Guarda se nel gruppo c'è «io».
  listener-out: Questo pronome lascia fuori chi ascolta. Guarda se nel gruppo c'è «tu».
  try-each: Prova ogni pronome davanti a queste parole. Quale va d'accordo con il verbo?
  noun-only: Guarda il nome, non «miei». È singolare o plurale? Chi parla fa parte del gruppo?
  who-gender: Il nome indica chi parla, chi ascolta o qualcun altro? È maschile o femminile?
  who-number: Il nome indica chi parla, chi ascolta o qualcun altro? È singolare o plurale?
lessons:
  1:
    schema:
      - picture: speaking-head
        term: io, noi
        test: Chi parla. Il verbo finisce in «-o» oppure in «-iamo».
        example: <Io:pronome> parl<o>. <Noi:pronome> parl<iamo>.
      - picture: ear
        term: tu, voi
        test: Chi ascolta. Il verbo finisce in «-i» oppure in «-te».
        example: <Tu:pronome> parl<i>. <Voi:pronome> parla<te>.
      - picture: bust-in-silhouette
        term: lui, lei
        test: Un'altra persona. Il verbo finisce in «-a» o in «-e».
        example: <Lui:pronome> parl<a>. <Lei:pronome> ved<e>.
      - picture: busts-in-silhouette
        term: loro
        test: Altre persone. Il verbo finisce in «-no».
        example: <Loro:pronome> parla<no>.
    steps:
      - lapis: Chi nuota? Lo dice il pronome, che qui manca.
        show: ___ nuotiamo.
        picture: person-swimming
      - lapis: 'Guardo la fine del verbo: «-iamo».'
        show: ___ nuot<iamo>.
        picture: person-swimming
        silent: yes
      - lapis: Con «-iamo» nuoto io, insieme ad altri. Il pronome è «noi».
        show: <Noi:pronome> nuot<iamo>.
        picture: person-swimming
    practice:
      lapis: 'Ora prova tu. «Ballate» finisce in «-te»: tocca «voi».'
      type: gapDrag
      prompt: ___ ballate bene.
      options: [Io, Voi, Loro]
      answer: Voi
      explanation: «Ballate» finisce in «-te», quindi va con «voi».
      signs: { Voi: pronome }
  2:
    schema:
      - picture: speaking-head
        term: noi
        test: Nel gruppo c'è «io», cioè chi parla?
        example: '<Io> e Ugo: <noi:pronome>.'
      - picture: ear
        term: voi
        test: Nel gruppo c'è «tu», ma non c'è «io»?
        example: '<Tu> e Ugo: <voi:pronome>.'
      - picture: busts-in-silhouette
        term: loro
        test: Sono più persone, senza «io» e senza «tu»?
        example: '<Eva e Ugo>: <loro:pronome>.'
      - picture: bust-in-silhouette
        term: lui, lei
        test: È un'altra persona sola? Maschile o femminile?
        example: '<Ugo>: <lui:pronome>. <Eva>: <lei:pronome>.'
    steps:
      - lapis: Cerco un pronome da mettere al posto di queste parole.
        show: <Tu e Lia> ballate.
      - lapis: "Guardo nel gruppo: «io» non c'è, ma c'è «tu»."
        show: <Tu> e Lia ballate.
        silent: yes
      - lapis: «Tu» con un'altra persona diventa «voi».
        show: <Voi:pronome> ballate.
    practice:
      lapis: "Ora prova tu. Qui nel gruppo c'è «io»: tocca «noi»."
      type: choice
      prompt: Quale pronome sostituisce «io e il nonno»?
      options: [voi, noi, loro]
      answer: noi
      explanation: "In «io e il nonno» c'è anche chi parla: il pronome è «noi»."
      signs: { noi: pronome }
      look: [io e il nonno]
  3:
    schema:
      - picture: tomato
        term: lo
        test: Il nome è uno solo, maschile?
        example: Prendo <il pomodoro> e <lo:pronome> lavo.
      - picture: pear
        term: la
        test: Il nome è uno solo, femminile?
        example: Prendo <la pera> e <la:pronome> lavo.
      - picture: lemon x2
        term: li
        test: Il nome è plurale, maschile?
        example: Prendo <i limoni> e <li:pronome> lavo.
      - picture: cherries
        term: le
        test: Il nome è plurale, femminile?
        example: Prendo <le ciliegie> e <le:pronome> lavo.
    steps:
      - lapis: Qui dico due volte le stesse parole.
        show: 'Compro <i biscotti>

          e assaggio <i biscotti>.'
        picture: cookie x3
      - lapis: Le dico una volta sola. «Biscotti» è maschile plurale.
        show: "Compro <i biscotti>\ne ___ assaggio."
        picture: cookie x3
        silent: yes
      - lapis: Per il maschile plurale uso «li», prima del verbo.
        show: 'Compro i <biscotti:nome>

          e <li:pronome> assaggio.'
        picture: cookie x3
    practice:
      lapis: 'Ora prova tu. «Torta» è femminile singolare: tocca «la».'
      type: gapDrag
      prompt: Faccio una torta e ___ decoro.
      options: [lo, la, le]
      answer: la
      explanation: «La decoro» vuol dire «decoro la torta».
      signs: { <la> decoro: pronome, torta: nome }
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-pronoun
      picture: microphone
      prompt: '___ cantiamo una canzone.'
      say: ___ cantiamo una canzone.
      options: [Noi, Io, Voi]
      answer: Noi
      hint: verb-ending
      wrongHints: { Voi: try-verb, Io: try-verb }
      clue: Con «io» dico «canto», non «cantiamo». Prova gli altri.
      clueMarks: [cant<iamo>]
      explanation: «Cantiamo» finisce in «-iamo», quindi va con «noi».
      signs: { Noi: pronome, cantiamo: verbo }
    - id: 102
      type: gapDrag
      instruction: gap-pronoun
      picture: cup-with-straw
      prompt: '___ bevo una spremuta.'
      say: ___ bevo una spremuta.
      options: [Noi, Tu, Io]
      answer: Io
      hint: verb-ending
      wrongHints: { Tu: try-verb, Noi: try-verb }
      clue: Con «tu» dico «bevi», non «bevo». Prova gli altri.
      clueMarks: [bev<o>]
      explanation: «Bevo» finisce in «-o», quindi va con «io».
      signs: { Io: pronome, bevo: verbo }
    - id: 103
      type: gapDrag
      instruction: gap-pronoun
      prompt: '___ correte in cortile.'
      options: [Tu, Voi, Loro]
      answer: Voi
      hint: verb-ending
      wrongHints: { Loro: try-verb, Tu: try-verb }
      clue: Con «tu» dico «corri», non «correte». Prova gli altri.
      clueMarks: [corre<te>]
      explanation: «Correte» finisce in «-te», quindi va con «voi».
      signs: { Voi: pronome, correte: verbo }
    - id: 104
      type: gapDrag
      instruction: gap-pronoun
      picture: tent
      prompt: '___ dormono in tenda.'
      say: ___ dormono in tenda.
      options: [Loro, Noi, Lui]
      answer: Loro
      hint: verb-ending
      wrongHints: { Lui: try-verb, Noi: try-verb }
      clue: Con «lui» dico «dorme», non «dormono». Prova gli altri.
      clueMarks: [dormo<no>]
      explanation: «Dormono» finisce in «-no», quindi va con «loro».
      signs: { Loro: pronome, dormono: verbo }
    - id: 105
      type: gapDrag
      instruction: gap-pronoun
      picture: pencil
      prompt: '___ scrivi con la matita.'
      say: ___ scrivi con la matita.
      options: [Voi, Tu, Io]
      answer: Tu
      hint: verb-ending
      wrongHints: { Io: try-verb, Voi: try-verb }
      clue: Con «io» dico «scrivo», non «scrivi». Prova gli altri.
      clueMarks: [scriv<i>]
      explanation: «Scrivi» finisce in «-i», quindi va con «tu».
      signs: { Tu: pronome, scrivi: verbo }
    - id: 106
      type: gapDrag
      instruction: gap-pronoun
      prompt: '___ legge un fumetto.'
      options: [Lei, Io, Loro]
      answer: Lei
      hint: verb-ending
      wrongHints: { Io: try-verb, Loro: try-verb }
      clue: Con «io» dico «leggo», non «legge». Prova gli altri.
      clueMarks: [legg<e>]
      explanation: «Legge» finisce in «-e», quindi va con «lui» o con «lei».
      signs: { Lei: pronome, legge: verbo }
    - id: 107
      type: gapDrag
      instruction: gap-pronoun
      prompt: Domani ___ andiamo al mare.
      options: [loro, noi, io]
      answer: noi
      hint: verb-ending
      wrongHints: { loro: try-verb, io: try-verb }
      clue: Con «io» dico «vado», non «andiamo». Prova gli altri.
      clueMarks: [and<iamo>]
      explanation: «Andiamo» finisce in «-iamo», quindi va con «noi».
      signs: { noi: pronome, andiamo: verbo }
    - id: 108
      type: gapDrag
      instruction: gap-pronoun
      prompt: Ogni mattina ___ apre il negozio.
      options: [loro, lui, tu]
      answer: lui
      hint: verb-ending
      wrongHints: { tu: try-verb, loro: try-verb }
      clue: Con «tu» dico «apri», non «apre». Prova gli altri.
      clueMarks: [apr<e>]
      explanation: «Apre» finisce in «-e», quindi va con «lui» o con «lei».
      signs: { lui: pronome, apre: verbo }
    - id: 109
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome va con «saltate»?
      look: [saltate]
      options: [voi, noi, tu]
      answer: voi
      hint: verb-ending
      wrongHints: { noi: try-verb, tu: try-verb }
      clue: Con «tu» dico «salti», non «saltate». Prova gli altri.
      clueMarks: [salta<te>]
      explanation: «Saltate» finisce in «-te», quindi va con «voi».
      signs: { voi: pronome, saltate: verbo }
    - id: 110
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome va con «ridono»?
      look: [ridono]
      options: [voi, loro, lei]
      answer: loro
      hint: verb-ending
      wrongHints: { voi: try-verb, lei: try-verb }
      clue: Con «lei» dico «ride», non «ridono». Prova gli altri.
      clueMarks: [rido<no>]
      explanation: «Ridono» finisce in «-no», quindi va con «loro».
      signs: { loro: pronome, ridono: verbo }
    - id: 111
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome va con «ho fame»?
      look: [ho fame]
      options: [lui, noi, io]
      answer: io
      hint: try-each
      wrongHints: { lui: try-verb, noi: try-verb }
      clue: Con «noi» dico «abbiamo fame», non «ho fame». Prova gli altri.
      clueMarks: [ho]
      explanation: '«Ho fame» lo dice chi parla di sé: il pronome è «io».'
      signs: { io: pronome, ho: verbo }
    - id: 112
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome va con «sei in casa»?
      look: [sei in casa]
      options: [voi, io, tu]
      answer: tu
      hint: try-each
      wrongHints: { io: try-verb, voi: try-verb }
      clue: Con «voi» dico «siete», non «sei». Prova gli altri.
      clueMarks: [sei]
      explanation: '«Sei in casa» si dice a una persona che ascolta: il pronome è «tu».'
      signs: { tu: pronome, sei: verbo }
  2:
    - id: 201
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome sostituisce «Nina e Omar»?
      look: [Nina e Omar]
      options: [noi, loro, lui]
      answer: loro
      hint: group
      wrongHints: { noi: person, lui: singular }
      clue: Nina e Omar sono due. Tra i due c'è «io» o «tu»?
      clueMarks: [Nina, Omar]
      explanation: 'Nina e Omar sono due persone di cui parli: il pronome è «loro».'
      signs: { loro: pronome }
    - id: 202
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome sostituisce «io e Sara»?
      look: [io e Sara]
      options: [loro, voi, lei, noi]
      answer: noi
      hint: group
      wrongHints: { voi: speaker-out, loro: speaker-out, lei: singular }
      clue: Io e Sara siamo in due, e chi parla è nel gruppo.
      clueMarks: [io]
      explanation: "In «io e Sara» c'è anche chi parla: il pronome è «noi»."
      signs: { noi: pronome }
    - id: 203
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome sostituisce «tu e Marco»?
      look: [tu e Marco]
      options: [noi, lui, loro, voi]
      answer: voi
      hint: group
      wrongHints: { noi: person, loro: listener-out, lui: singular }
      clue: Tu e Marco siete in due. Io resto fuori.
      clueMarks: [tu]
      explanation: "In «tu e Marco» c'è chi ascolta, con un altro: il pronome è «voi»."
      signs: { voi: pronome }
    - id: 204
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome sostituisce «tu e io»?
      look: [tu e io]
      options: [voi, loro, noi]
      answer: noi
      hint: group
      wrongHints: { voi: speaker-out, loro: speaker-out }
      clue: In «tu e io» c'è chi ascolta. C'è anche chi parla?
      clueMarks: [io]
      explanation: "In «tu e io» c'è anche chi parla: il pronome è «noi»."
      signs: { noi: pronome }
    - id: 205
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome sostituisce «tu e i tuoi amici»?
      look: [tu e i tuoi amici]
      options: [tu, loro, voi]
      answer: voi
      hint: group
      wrongHints: { loro: listener-out, tu: singular }
      clue: Ci sei tu, con altre persone. Io resto fuori.
      clueMarks: [<tu> e i tuoi, amici]
      explanation: "In «tu e i tuoi amici» c'è chi ascolta, con altri: il pronome è «voi»."
      signs: { voi: pronome }
    - id: 206
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome sostituisce «i miei cugini»?
      look: [i miei cugini]
      options: [loro, noi, io]
      answer: loro
      hint: noun-only
      wrongHints: { noi: person, io: singular }
      clue: 'Parlo dei miei cugini: io sono nel gruppo o fuori?'
      clueMarks: [cugini]
      explanation: 'I miei cugini sono persone di cui parlo: il pronome è «loro».'
      signs: { loro: pronome }
    - id: 207
      type: gapDrag
      instruction: replace-noun
      prompt: "La zia guida.\n___ guida."
      options: [Lei, Lui, Loro]
      answer: Lei
      hint: replace
      wrongHints: { Lui: gender, Loro: plural }
      clue: 'La zia è una persona sola: maschile o femminile?'
      clueMarks: [La zia]
      explanation: '«La zia» è femminile singolare: al suo posto va «lei».'
      signs: { Lei: pronome, zia: nome }
    - id: 208
      type: gapDrag
      instruction: replace-noun
      prompt: "Il nonno cucina.\n___ cucina."
      options: [Lei, Io, Lui]
      answer: Lui
      hint: who-gender
      wrongHints: { Lei: gender, Io: person }
      clue: Parlo del nonno, non di me. Maschile o femminile?
      clueMarks: [Il nonno]
      explanation: '«Il nonno» è maschile singolare: al suo posto va «lui».'
      signs: { Lui: pronome, nonno: nome }
    - id: 209
      type: gapDrag
      instruction: replace-noun
      prompt: "Le gemelle nuotano.\n___ nuotano."
      options: [Loro, Lei, Voi]
      answer: Loro
      hint: who-number
      wrongHints: { Lei: singular, Voi: person }
      clue: Parlo delle gemelle, non con le gemelle. Quante sono?
      clueMarks: [Le gemelle]
      explanation: 'Le gemelle sono più persone di cui parli: il pronome è «loro».'
      signs: { Loro: pronome, gemelle: nome }
    - id: 210
      type: gapDrag
      instruction: replace-noun
      prompt: "Mio fratello ride.\n___ ride."
      options: [Io, Lei, Lui]
      answer: Lui
      hint: who-gender
      wrongHints: { Io: person, Lei: gender }
      clue: Non parlo di me. «Mio fratello» è maschile o femminile?
      clueMarks: [fratello]
      explanation: '«Mio fratello» è maschile singolare: al suo posto va «lui».'
      signs: { Lui: pronome, fratello: nome }
    - id: 211
      type: gapDrag
      instruction: replace-noun
      prompt: "Tua sorella dipinge.\n___ dipinge."
      options: [Lei, Lui, Tu]
      answer: Lei
      hint: who-gender
      wrongHints: { Tu: person, Lui: gender }
      clue: Non parlo di te. «Tua sorella» è maschile o femminile?
      clueMarks: [sorella]
      explanation: '«Tua sorella» è femminile singolare: al suo posto va «lei».'
      signs: { Lei: pronome, sorella: nome }
    - id: 212
      type: gapDrag
      instruction: replace-noun
      prompt: "I pompieri arrivano.\n___ arrivano."
      options: [Loro, Lui, Noi]
      answer: Loro
      hint: who-number
      wrongHints: { Lui: singular, Noi: person }
      clue: Parlo dei pompieri, non di me. Uno solo o tanti?
      clueMarks: [I pompieri]
      explanation: 'I pompieri sono più persone di cui parli: il pronome è «loro».'
      signs: { Loro: pronome, pompieri: nome }
  3:
    - id: 301
      type: gapDrag
      instruction: replace-noun
      picture: red-apple
      prompt: Sbuccio una mela e ___ mangio.
      say: Sbuccio una mela e ___ mangio.
      options: [lo, le, la]
      answer: la
      hint: replace
      wrongHints: { lo: gender, le: plural }
      clue: Sbuccio il kiwi e lo mangio. E se è una mela?
      clueMarks: [mela]
      explanation: '«La mangio» vuol dire «mangio la mela». «Mela» è femminile singolare.'
      signs: { <la> mangio: pronome, mela: nome }
    - id: 302
      type: gapDrag
      instruction: replace-noun
      picture: open-book
      prompt: Apro il libro e ___ leggo.
      say: Apro il libro e ___ leggo.
      options: [lo, li, la]
      answer: lo
      hint: replace
      wrongHints: { la: gender, li: plural }
      clue: Apro la lettera e la leggo. E se è un libro?
      clueMarks: [libro]
      explanation: '«Lo leggo» vuol dire «leggo il libro». «Libro» è maschile singolare.'
      signs: { lo: pronome, libro: nome }
    - id: 303
      type: gapDrag
      instruction: replace-noun
      prompt: Leo lava i piatti e ___ asciuga.
      options: [le, lo, li]
      answer: li
      hint: replace
      wrongHints: { le: gender, lo: singular }
      clue: Lava le tazze e le asciuga. E se sono i piatti?
      clueMarks: [piatti]
      explanation: '«Li asciuga» vuol dire «asciuga i piatti». «Piatti» è maschile plurale.'
      signs: { li: pronome, piatti: nome }
    - id: 304
      type: gapDrag
      instruction: replace-noun
      prompt: Cerco due chiavi e ___ trovo subito.
      options: [la, li, le]
      answer: le
      hint: replace
      wrongHints: { li: gender, la: singular }
      clue: Cerco due guanti e li trovo. Ma «chiavi» è femminile.
      clueMarks: [chiavi]
      explanation: '«Le trovo» vuol dire «trovo le chiavi». «Chiavi» è femminile plurale.'
      signs: { <le> trovo: pronome, chiavi: nome }
    - id: 305
      type: gapDrag
      instruction: replace-noun
      picture: bread
      prompt: 'Ecco il pane: ___ taglio io.'
      say: 'Ecco il pane: ___ taglio io.'
      options: [lo, li, la]
      answer: lo
      hint: replace
      wrongHints: { la: gender, li: plural }
      clue: 'Ecco la torta: la taglio. E se taglio il pane?'
      clueMarks: [il pane]
      explanation: '«Lo taglio» vuol dire «taglio il pane». «Pane» è maschile singolare.'
      signs: { lo: pronome, pane: nome }
    - id: 306
      type: gapDrag
      instruction: replace-noun
      prompt: Arrivano gli zii e Mei ___ abbraccia.
      options: [li, lo, le]
      answer: li
      hint: replace
      wrongHints: { le: gender, lo: singular }
      clue: Arrivano le zie e Mei le abbraccia. E gli zii?
      clueMarks: [gli zii]
      explanation: '«Li abbraccia» vuol dire «abbraccia gli zii». «Zii» è maschile plurale.'
      signs: { li: pronome, zii: nome }
    - id: 307
      type: gapDrag
      instruction: replace-noun
      prompt: Che bella canzone! ___ cantiamo insieme?
      options: [Le, La, Lo]
      answer: La
      hint: replace
      wrongHints: { Lo: gender, Le: plural }
      clue: Che bel brano! Lo cantiamo? Ora prova con «canzone».
      clueMarks: [canzone]
      explanation: '«La» sta al posto di «canzone», che è femminile singolare.'
      signs: { La: pronome, canzone: nome }
    - id: 308
      type: gapDrag
      instruction: replace-noun
      prompt: Che scarpe sporche! Ora ___ pulisco.
      options: [le, lo, la, li]
      answer: le
      hint: replace
      wrongHints: { li: gender, la: singular, lo: singular }
      clue: Che stivali sporchi! Ora li pulisco. E se sono scarpe?
      clueMarks: [scarpe]
      explanation: '«Le pulisco» vuol dire «pulisco le scarpe». «Scarpe» è femminile plurale.'
      signs: { <le> pulisco: pronome, scarpe: nome }
    - id: 309
      type: choice
      instruction: choose-answer
      prompt: Omar «li» colora. Che cosa colora Omar?
      look: [li]
      options: [il disegno, le stelle, i disegni]
      answer: i disegni
      hint: look-back
      wrongHints: { il disegno: singular, le stelle: gender }
      clue: «Li» sta per tante cose, con un nome maschile.
      clueMarks: [li]
      explanation: '«Li» è maschile plurale, come «i disegni».'
      signs: { li: pronome, disegni: nome }
    - id: 310
      type: choice
      instruction: choose-answer
      prompt: Giulia «la» chiude. Che cosa chiude Giulia?
      look: [«<la>»]
      options: [una finestra, un cassetto, due scatole]
      answer: una finestra
      hint: look-back
      wrongHints: { un cassetto: gender, due scatole: plural }
      clue: «La» sta per una cosa sola, con un nome femminile.
      clueMarks: [<la>» chiude]
      explanation: '«La» è femminile singolare, come «una finestra».'
      signs: { «<la>»: pronome, finestra: nome }
    - id: 311
      type: choice
      instruction: choose-answer
      prompt: Il papà «le» osserva. Che cosa osserva?
      look: [«<le>»]
      options: [una stella, due aerei, due nuvole]
      answer: due nuvole
      hint: look-back
      wrongHints: { due aerei: gender, una stella: singular }
      clue: «Le» sta per più di una cosa, con un nome femminile.
      clueMarks: [<le>» osserva]
      explanation: '«Le» è femminile plurale, come «due nuvole».'
      signs: { «<le>»: pronome, nuvole: nome }
    - id: 312
      type: choice
      instruction: choose-answer
      prompt: Il cane «lo» rincorre. Che cosa rincorre?
      look: [lo]
      options: [la palla, il pallone, i piccioni]
      answer: il pallone
      hint: look-back
      wrongHints: { la palla: gender, i piccioni: plural }
      clue: «Lo» sta per una cosa sola, con un nome maschile.
      clueMarks: [lo]
      explanation: '«Lo» è maschile singolare, come «il pallone».'
      signs: { lo: pronome, pallone: nome }
