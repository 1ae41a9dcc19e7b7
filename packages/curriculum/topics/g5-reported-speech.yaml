title: Discorso diretto e indiretto
order: 6
picture: speech-balloon
restsOn: [g3-direct-speech, g4-tenses]
rule: Il discorso diretto riporta le parole esatte, tra virgolette. Il discorso indiretto le racconta con «che», «di» o «se». Spesso cambia la persona del verbo e, dopo «disse», anche il tempo.
instructions:
  name-speech: Il discorso è diretto o indiretto?
  complete-indirect: Completa lo stesso discorso in forma indiretta.
  choose-indirect: Tocca lo stesso discorso in forma indiretta.
  choose-direct: Tocca lo stesso discorso in forma diretta.
hints:
  exact-words: Guarda se ci sono le parole esatte di chi parla, oppure se qualcuno le racconta.
  quotes: Il discorso diretto ha le virgolette. Quello indiretto usa «che», «di» o «se».
  who-is-it: Chiediti chi parla e di chi parla. Il significato deve restare lo stesso.
  person: Nel discorso indiretto «io», «tu» e «noi» diventano spesso «lui», «lei» e «loro».
  number: Si parla di una persona sola o di più persone? Controlla singolare e plurale.
  shift-back: Con un verbo come «disse» si racconta al passato. Controlla il tempo e la persona.
  same-moment: 'Se racconti al passato, il presente diventa imperfetto: «canto» diventa «cantava».'
  before-or-after: Un fatto già successo vuole «aveva» o «era». Uno futuro vuole «avrebbe» o «sarebbe».
  whose: 'Se racconti tu, «mio» vuol dire che è tuo. Il significato resta lo stesso?'
  not-yet: 'Con questo verbo il fatto doveva ancora succedere. È così nella frase di partenza?'
  done-or-to-come: "Tra le virgolette c'è un fatto già successo o futuro? Controlla anche la persona."
  after-che: 'Guarda il verbo dopo «che». Il fatto succede prima, durante o dopo il racconto?'
lessons:
  1:
    schema:
      - picture: speech-balloon
        term: Discorso diretto
        test: Leggi le parole esatte, tra virgolette, come in un fumetto.
        example: 'Pia dice: <«Ho caldo»>.'
      - picture: open-book
        term: Discorso indiretto
        test: Le parole sono raccontate con che, di, se. Senza virgolette.
        example: Pia dice <che> ha caldo. Chiede <se> apro.
    steps:
      - lapis: 'Tra le virgolette ci sono le parole esatte di Teo: discorso diretto.'
        show: "Teo dice:\n<«Voglio una pera»>."
        picture: pear
      - lapis: Ora le racconto io. Tolgo le virgolette e metto «che».
        show: "Teo dice <che>\nvuole una pera."
        picture: pear
      - lapis: 'Teo non ha detto «vuole»: sono parole mie. È un discorso indiretto.'
        show: "Teo dice che\n<vuole> una pera."
        picture: pear
        silent: yes
    practice:
      lapis: 'Ora prova tu. Qui ci sono le parole esatte, tra virgolette: tocca «Diretto».'
      type: choice
      prompt: 'Pia chiede: «Giochi con me?»'
      options: [Diretto, Indiretto]
      answer: Diretto
      explanation: 'Le parole esatte di Pia sono tra virgolette: è un discorso diretto.'
  2:
    schema:
      - picture: bust-in-silhouette
        term: Da «io» o «tu» a «lui» o «lei»
        test: Di chi si parla? Metti il suo nome davanti al verbo.
        example: 'Pia dice: «<Corro:verbo>». Pia dice che <corre:verbo>.'
      - picture: busts-in-silhouette
        term: Da «noi» a «loro»
        test: Parlano in tanti? Il verbo resta plurale.
        example: 'Dicono: «<Corriamo:verbo>». Dicono che <corrono:verbo>.'
      - picture: key
        term: Mio, mi
        test: «Mio» diventa «suo». «Mi» diventa «si», «lo» o «la».
        example: «<Mio> zio <mi> vede». Dice che <suo> zio <la> vede.
    steps:
      - lapis: Teo dice «leggo» e parla di sé. Io devo raccontarlo.
        show: 'Teo dice: «<Leggo>».

          Teo dice che ___.'
        aloud: 'Teo dice: leggo.'
      - lapis: 'Chi legge? Non io: Teo. Metto il suo nome davanti al verbo.'
        show: "<io> leggo\n<Teo> legge"
      - lapis: Così «leggo» diventa «legge».
        show: 'Teo dice: «Leggo».

          Teo dice che <legge:verbo>.'
        aloud: Teo dice che legge.
    practice:
      lapis: 'Ora prova tu. A ridere sono i nonni, cioè loro: tocca la frase con «ridono».'
      type: choice
      prompt: 'I nonni dicono: «Ridiamo».'
      options: [I nonni dicono che ridiamo., I nonni dicono che ridono.]
      answer: I nonni dicono che ridono.
      explanation: 'A ridere sono i nonni: «noi ridiamo» diventa «loro ridono».'
      signs: { ridono: verbo }
  3:
    schema:
      - picture: alarm-clock
        term: Mentre parlava
        test: Dopo «disse», il presente diventa imperfetto.
        example: «<Canto:verbo>». Pia disse che <cantava:verbo>.
      - picture: left-arrow
        term: Prima di parlare
        test: Era già successo? Usa «aveva» o «era» e il participio.
        example: «<Ho cantato:verbo>». Pia disse che <aveva cantato:verbo>.
      - picture: right-arrow
        term: Dopo aver parlato
        test: Doveva succedere? Usa «avrebbe» o «sarebbe» e il participio.
        example: «<Canterò:verbo>». Pia disse che <avrebbe cantato:verbo>.
    steps:
      - lapis: '«Disse» è al passato: Teo ha parlato tempo fa.'
        show: "Teo <disse>: «Leggo».\nDisse che ___."
        aloud: 'Teo disse: leggo.'
      - lapis: 'Prima cambio la persona: a leggere è Teo.'
        show: "io leggo\nTeo <legge>"
      - lapis: "Poi cambio il tempo. Leggeva mentre parlava: serve l'imperfetto."
        show: 'Teo disse: «Leggo».

          Disse che <leggeva:verbo>.'
        aloud: Disse che leggeva.
    practice:
      lapis: 'Ora prova tu. Teo doveva ancora leggere: tocca la frase con «avrebbe letto».'
      type: choice
      prompt: 'Teo disse: «Leggerò».'
      options: [Teo disse che aveva letto., Teo disse che avrebbe letto.]
      answer: Teo disse che avrebbe letto.
      explanation: 'Teo parlava del futuro: «leggerò» diventa «avrebbe letto».'
      signs: { avrebbe letto: verbo }
levels:
  1:
    - id: 101
      type: choice
      instruction: name-speech
      picture: pot-of-food
      prompt: 'Il nonno dice: «La cena è pronta».'
      say: 'Il nonno dice: «La cena è pronta».'
      options: [Diretto, Indiretto]
      answer: Diretto
      hint: exact-words
      wrongHints: { Indiretto: quotes }
      clue: «La cena è pronta» può stare nel fumetto del nonno?
      clueMarks: [La cena è pronta]
      explanation: 'Le parole esatte del nonno sono tra virgolette: è un discorso diretto.'
    - id: 102
      type: choice
      instruction: name-speech
      prompt: La maestra dice che domani andremo al museo.
      options: [Diretto, Indiretto]
      answer: Indiretto
      hint: exact-words
      wrongHints: { Diretto: quotes }
      clue: Dopo «dice» ci sono le virgolette o c'è «che»?
      clueMarks: [dice che]
      explanation: 'Le parole della maestra sono raccontate con «che»: è un discorso indiretto.'
      signs: { che: congiunzione }
    - id: 103
      type: sort
      instruction: sort-sentences
      prompt: Discorso diretto o indiretto?
      groups: [Diretto, Indiretto]
      options: ['Eva grida: «Arrivo!»', Mia chiede se piove, Ugo dice che parte, 'Leo dice: «Ho sete»']
      answer: ['Eva grida: «Arrivo!»', 'Leo dice: «Ho sete»']
      hint: exact-words
      wrongHints:
        {
          'Eva grida: «Arrivo!»': quotes,
          Mia chiede se piove: quotes,
          Ugo dice che parte: quotes,
          'Leo dice: «Ho sete»': quotes,
        }
      clue: «Ho sete» sono le parole esatte di Leo? E «che parte»?
      clueMarks: [Ho sete, che parte]
      explanation: Di Leo ed Eva leggi le parole esatte. Quelle di Ugo e Mia sono raccontate.
    - id: 104
      type: choice
      instruction: name-speech
      picture: glasses
      prompt: '«Dove sono i miei occhiali?» chiede la zia.'
      say: «Dove sono i miei occhiali?» chiede la zia.
      options: [Diretto, Indiretto]
      answer: Diretto
      hint: exact-words
      wrongHints: { Indiretto: quotes }
      clue: La zia dice proprio queste parole o le racconto io?
      clueMarks: [Dove sono i miei occhiali]
      explanation: 'La domanda della zia è tra virgolette, con le sue parole: è un discorso diretto.'
    - id: 105
      type: trueFalse
      instruction: true-false
      prompt: 'Karim chiede se può uscire.

        Questo discorso è indiretto.'
      answer: Vero
      hint: exact-words
      clue: Karim dice proprio «se può uscire»?
      clueMarks: [se può uscire]
      explanation: 'La domanda di Karim è raccontata con «se»: è un discorso indiretto.'
      signs: { se: congiunzione }
    - id: 106
      type: sort
      instruction: sort-sentences
      prompt: Discorso diretto o indiretto?
      groups: [Diretto, Indiretto]
      options: ['«Entra» dice Ali', Ada dice di sedersi, Lia chiede se vieni, Teo dice che nevica]
      answer: ['«Entra» dice Ali']
      hint: exact-words
      wrongHints:
        {
          '«Entra» dice Ali': quotes,
          Ada dice di sedersi: quotes,
          Lia chiede se vieni: quotes,
          Teo dice che nevica: quotes,
        }
      clue: Ali dice proprio «Entra»? Ada dice proprio «di sedersi»?
      clueMarks: [Entra, di sedersi]
      explanation: Solo le parole di Ali sono tra virgolette. Le altre sono raccontate.
    - id: 107
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha il discorso diretto?
      options: [Sofia risponde che ha capito., 'Sofia risponde: «Ho capito».']
      answer: 'Sofia risponde: «Ho capito».'
      hint: exact-words
      wrongHints: { Sofia risponde che ha capito.: quotes }
      clue: Sofia dice proprio «ha capito» oppure «ho capito»?
      clueMarks: [che ha capito, Ho capito]
      explanation: '«Ho capito» sono le parole esatte di Sofia, tra virgolette.'
    - id: 108
      type: choice
      instruction: name-speech
      prompt: L'allenatrice ci dice di fare un giro del campo.
      options: [Diretto, Indiretto]
      answer: Indiretto
      hint: exact-words
      wrongHints: { Diretto: quotes }
      clue: Lei dice proprio «di fare un giro»?
      clueMarks: [di fare]
      explanation: "L'ordine dell'allenatrice è raccontato con «di»: è un discorso indiretto."
      signs: { di: preposizione }
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: 'Il vigile spiega che la via è chiusa.

        Questo discorso è diretto.'
      answer: Falso
      hint: exact-words
      clue: Dopo «spiega» ci sono le virgolette o c'è «che»?
      clueMarks: [spiega che]
      explanation: 'Le parole del vigile sono raccontate con «che»: è un discorso indiretto.'
      signs: { che: congiunzione }
    - id: 110
      type: sort
      instruction: sort-sentences
      prompt: Discorso diretto o indiretto?
      groups: [Diretto, Indiretto]
      options: ['Ada urla: «Evviva!»', 'Ivo chiede: «Chi è?»', '«Grazie» dice Mei', Omar dice di tacere]
      answer: ['Ada urla: «Evviva!»', 'Ivo chiede: «Chi è?»', '«Grazie» dice Mei']
      hint: exact-words
      wrongHints:
        {
          'Ada urla: «Evviva!»': quotes,
          'Ivo chiede: «Chi è?»': quotes,
          '«Grazie» dice Mei': quotes,
          Omar dice di tacere: quotes,
        }
      clue: Mei dice proprio «Grazie»? Omar dice proprio «di tacere»?
      clueMarks: [Grazie, di tacere]
      explanation: Le parole di Omar sono raccontate con «di». Le altre sono tra virgolette.
    - id: 111
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha il discorso indiretto?
      options:
        [Il papà chiede se ho freddo., 'Il papà chiede: «Hai freddo?»', '«Hai freddo?» chiede il papà.']
      answer: Il papà chiede se ho freddo.
      hint: exact-words
      wrongHints: { 'Il papà chiede: «Hai freddo?»': quotes, '«Hai freddo?» chiede il papà.': quotes }
      clue: In quale frase racconto io la domanda del papà?
      clueMarks: [chiede]
      explanation: Con «se ho freddo» la domanda del papà è raccontata, senza virgolette.
      signs: { se: congiunzione }
    - id: 112
      type: choice
      instruction: name-speech
      picture: cat
      prompt: 'Nadia sussurra: «Credo che il gatto dorma».'
      say: 'Nadia sussurra: «Credo che il gatto dorma».'
      options: [Diretto, Indiretto]
      answer: Diretto
      hint: exact-words
      clue: 'Il «che» è dentro le virgolette: chi lo dice?'
      clueMarks: [Credo che il gatto dorma]
      explanation: "Le parole di Nadia sono tra virgolette: è un discorso diretto, anche se c'è «che»."
  2:
    - id: 201
      type: gapDrag
      instruction: complete-indirect
      prompt: 'Ada dice: «Ho sonno».

        Ada dice che ___ sonno.'
      options: [ho, ha, hanno]
      answer: ha
      hint: who-is-it
      wrongHints: { ho: person, hanno: number }
      clue: 'Chi ha sonno: io che racconto, oppure Ada?'
      clueMarks: [Ada, Ho sonno]
      explanation: 'È Ada ad avere sonno: «io ho» diventa «lei ha».'
      signs: { ha: verbo }
    - id: 202
      type: choice
      instruction: choose-indirect
      picture: person-lifting-weights
      prompt: 'Luca dice: «Vado in palestra».'
      say: 'Luca dice: «Vado in palestra».'
      options:
        [Luca dice che vado in palestra., Luca dice che va in palestra., Luca dice che vanno in palestra.]
      answer: Luca dice che va in palestra.
      hint: who-is-it
      wrongHints: { Luca dice che vado in palestra.: person, Luca dice che vanno in palestra.: number }
      clue: In palestra ci vado io, o ci va Luca da solo?
      clueMarks: [Luca, Vado]
      explanation: 'In palestra ci va Luca: «io vado» diventa «lui va».'
      signs: { va: verbo }
    - id: 203
      type: gapDrag
      instruction: complete-indirect
      prompt: 'Mei dice: «Sono a casa».

        Mei dice che ___ a casa.'
      options: [è, sei, siamo]
      answer: è
      hint: who-is-it
      wrongHints: { sei: person, siamo: number }
      clue: Mei parla di sé. Metti «Mei» davanti al verbo.
      clueMarks: [Mei, Sono]
      explanation: 'Mei parla di sé: «io sono» diventa «lei è».'
      signs: { è: verbo }
    - id: 204
      type: choice
      instruction: choose-indirect
      prompt: 'I gemelli dicono: «Abbiamo fame».'
      options:
        [I gemelli dicono che abbiamo fame., I gemelli dicono che ha fame., I gemelli dicono che hanno fame.]
      answer: I gemelli dicono che hanno fame.
      hint: who-is-it
      wrongHints: { I gemelli dicono che abbiamo fame.: person, I gemelli dicono che ha fame.: number }
      clue: I gemelli sono due. Metti «loro» davanti al verbo.
      clueMarks: [I gemelli, Abbiamo]
      explanation: 'Ad avere fame sono i gemelli: «noi abbiamo» diventa «loro hanno».'
      signs: { hanno: verbo }
    - id: 205
      type: choice
      instruction: choose-indirect
      picture: backpack
      prompt: 'Sara dice: «Cerco il mio zaino».'
      say: 'Sara dice: «Cerco il mio zaino».'
      options:
        [
          Sara dice che cerca il suo zaino.,
          Sara dice che cerca il mio zaino.,
          Sara dice che cerco il suo zaino.,
        ]
      answer: Sara dice che cerca il suo zaino.
      hint: who-is-it
      wrongHints: { Sara dice che cerco il suo zaino.: person, Sara dice che cerca il mio zaino.: whose }
      clue: Chi cerca? E lo zaino è di chi racconta o di Sara?
      clueMarks: [Cerco, mio]
      explanation: 'Lo zaino è di Sara: «cerco» diventa «cerca» e «mio» diventa «suo».'
      signs: { cerca: verbo, suo: aggettivo }
    - id: 206
      type: gapDrag
      instruction: complete-indirect
      prompt: 'Omar dice: «Esco».

        Omar dice che ___.'
      options: [esco, escono, esce]
      answer: esce
      hint: who-is-it
      wrongHints: { esco: person, escono: number }
      clue: Omar parla di sé. Metti «Omar» davanti al verbo.
      clueMarks: [Omar, Esco]
      explanation: 'È Omar che esce: «io esco» diventa «lui esce».'
      signs: { esce: verbo }
    - id: 207
      type: choice
      instruction: choose-direct
      picture: guitar
      prompt: Elena, parlando di sé, dice che suona la chitarra.
      say: Elena, parlando di sé, dice che suona la chitarra.
      options:
        [
          'Elena dice: «Tu suoni la chitarra».',
          'Elena dice: «Io suono la chitarra».',
          'Elena dice: «Noi suoniamo la chitarra».',
        ]
      answer: 'Elena dice: «Io suono la chitarra».'
      hint: who-is-it
      wrongHints: { 'Elena dice: «Noi suoniamo la chitarra».': number }
      clue: Elena parla solo di sé. Quale pronome usa?
      clueMarks: [di sé]
      explanation: 'Elena parla di sé: con le sue parole, «suona» diventa «io suono».'
      signs: { Io: pronome, suono: verbo }
    - id: 208
      type: gapDrag
      instruction: complete-indirect
      prompt: 'Le zie dicono: «Partiamo».

        Dicono che ___.'
      options: [partono, partite, parte]
      answer: partono
      hint: who-is-it
      wrongHints: { partite: person, parte: number }
      clue: Le zie sono più di una. Metti «loro» davanti al verbo.
      clueMarks: [Le zie, Partiamo]
      explanation: 'A partire sono le zie: «noi partiamo» diventa «loro partono».'
      signs: { partono: verbo }
    - id: 209
      type: choice
      instruction: choose-indirect
      picture: pear
      prompt: 'Il nonno chiede a Pia: «Vuoi una pera?»'
      say: 'Il nonno chiede a Pia: «Vuoi una pera?»'
      options:
        [
          Il nonno chiede a Pia se vuoi una pera.,
          Il nonno chiede a Pia se vuole una pera.,
          Il nonno chiede a Pia se vogliono una pera.,
        ]
      answer: Il nonno chiede a Pia se vuole una pera.
      hint: who-is-it
      wrongHints:
        {
          Il nonno chiede a Pia se vuoi una pera.: person,
          Il nonno chiede a Pia se vogliono una pera.: number,
        }
      clue: La pera è per Pia. Metti «Pia» davanti al verbo.
      clueMarks: [Pia, Vuoi]
      explanation: 'La domanda è per Pia: «tu vuoi» diventa «lei vuole».'
      signs: { vuole: verbo }
    - id: 210
      type: gapDrag
      instruction: complete-indirect
      prompt: 'Ivo dice: «Mi alzo».

        Ivo dice che ___.'
      options: [mi alzo, si alza, si alzano]
      answer: si alza
      hint: who-is-it
      wrongHints: { mi alzo: person, si alzano: number }
      clue: Ivo parla di sé. Metti «Ivo» davanti al verbo.
      clueMarks: [Ivo, Mi alzo]
      explanation: 'Ivo parla di sé: «mi alzo» diventa «si alza».'
      signs: { si alza: verbo }
    - id: 211
      type: choice
      instruction: choose-indirect
      prompt: 'Le atlete dicono: «Tocca a noi».'
      options:
        [
          Le atlete dicono che tocca a loro.,
          Le atlete dicono che tocca a voi.,
          Le atlete dicono che tocca a lei.,
        ]
      answer: Le atlete dicono che tocca a loro.
      hint: who-is-it
      wrongHints: { Le atlete dicono che tocca a lei.: number }
      clue: '«Noi» indica le atlete. Se racconti tu, quale pronome usi?'
      clueMarks: [Le atlete, noi]
      explanation: 'È il turno delle atlete: «a noi» diventa «a loro».'
      signs: { loro: pronome }
    - id: 212
      type: choice
      instruction: choose-indirect
      prompt: 'Amir dice: «Mio fratello mi aiuta».'
      options:
        [
          Amir dice che mio fratello lo aiuta.,
          Amir dice che suo fratello li aiuta.,
          Amir dice che suo fratello lo aiuta.,
        ]
      answer: Amir dice che suo fratello lo aiuta.
      hint: who-is-it
      wrongHints:
        { Amir dice che suo fratello li aiuta.: number, Amir dice che mio fratello lo aiuta.: whose }
      clue: Di chi è il fratello? Aiuta una persona o tante?
      clueMarks: [Mio, mi]
      explanation: 'Amir parla di sé: «mio» diventa «suo» e «mi» diventa «lo».'
      signs: { suo: aggettivo, lo: pronome }
  3:
    - id: 301
      type: gapDrag
      instruction: complete-indirect
      prompt: 'Leo disse: «Ho sete».

        Disse che ___ sete.'
      options: [aveva, avevo, avrà]
      answer: aveva
      hint: shift-back
      wrongHints: { avevo: person, avrà: same-moment }
      clue: «Sono qui» diventa «disse che era lì». E «ho sete»?
      clueMarks: [Leo disse, Ho sete]
      explanation: Dopo «disse», il presente «ho» diventa l'imperfetto «aveva».
      signs: { aveva: verbo }
    - id: 302
      type: choice
      instruction: choose-indirect
      prompt: 'Quella sera Anna disse: «Sono stanca».'
      options:
        [
          Quella sera Anna disse che è stanca.,
          Quella sera Anna disse che era stanca.,
          Quella sera Anna disse che ero stanca.,
        ]
      answer: Quella sera Anna disse che era stanca.
      hint: shift-back
      wrongHints:
        { Quella sera Anna disse che è stanca.: same-moment, Quella sera Anna disse che ero stanca.: person }
      clue: Anna parla di sé o di me? Di adesso o di quella sera?
      clueMarks: [Quella sera, Sono]
      explanation: "Anna era stanca quella sera: il presente «sono» diventa l'imperfetto «era»."
      signs: { era: verbo }
    - id: 303
      type: gapDrag
      instruction: complete-indirect
      prompt: 'Ugo disse: «Non posso».

        Disse che non ___.'
      options: [potevo, potrà, poteva]
      answer: poteva
      hint: shift-back
      wrongHints: { potevo: person, potrà: same-moment }
      clue: «Non voglio» diventa «non voleva». E «non posso»?
      clueMarks: [Ugo disse, posso]
      explanation: Dopo «disse», il presente «posso» diventa l'imperfetto «poteva».
      signs: { poteva: verbo }
    - id: 304
      type: choice
      instruction: choose-indirect
      prompt: 'Marta disse: «Ho perso le chiavi».'
      options:
        [
          Marta disse che aveva perso le chiavi.,
          Marta disse che avrebbe perso le chiavi.,
          Marta disse che avevo perso le chiavi.,
        ]
      answer: Marta disse che aveva perso le chiavi.
      hint: done-or-to-come
      wrongHints:
        {
          Marta disse che avrebbe perso le chiavi.: before-or-after,
          Marta disse che avevo perso le chiavi.: person,
        }
      clue: '«Ho rotto» diventa «disse che aveva rotto». E «ho perso»?'
      clueMarks: [Ho perso]
      explanation: 'Marta le aveva perse prima di parlare: «ho perso» diventa «aveva perso».'
      signs: { aveva perso: verbo }
    - id: 305
      type: choice
      instruction: choose-indirect
      prompt: "I marinai dissero: «Vediamo un'isola»."
      options:
        [
          I marinai dissero che vedranno un'isola.,
          I marinai dissero che vedeva un'isola.,
          I marinai dissero che vedevano un'isola.,
        ]
      answer: I marinai dissero che vedevano un'isola.
      hint: shift-back
      wrongHints:
        {
          I marinai dissero che vedranno un'isola.: same-moment,
          I marinai dissero che vedeva un'isola.: number,
        }
      clue: «Sentiamo» diventa «sentivano». E «vediamo»?
      clueMarks: [dissero, Vediamo]
      explanation: Dopo «dissero», il presente «vediamo» diventa l'imperfetto «vedevano».
      signs: { vedevano: verbo }
    - id: 306
      type: gapDrag
      instruction: complete-indirect
      prompt: 'Lia disse: «Ho vinto».

        Disse che ___ vinto.'
      options: [avrebbe, aveva, avevo]
      answer: aveva
      hint: done-or-to-come
      wrongHints: { avevo: person, avrebbe: not-yet }
      clue: 'Quando Lia parla, la gara è già finita. Chi ha vinto: io o lei?'
      clueMarks: [Lia disse, Ho vinto]
      explanation: 'Lia aveva vinto prima di parlare: «ho vinto» diventa «aveva vinto».'
      signs: { aveva vinto: verbo }
    - id: 307
      type: choice
      instruction: choose-indirect
      prompt: 'Il re promise: «Tornerò presto».'
      options:
        [
          Il re promise che era tornato presto.,
          Il re promise che sarebbe tornato presto.,
          Il re promise che sarei tornato presto.,
        ]
      answer: Il re promise che sarebbe tornato presto.
      hint: done-or-to-come
      wrongHints:
        {
          Il re promise che era tornato presto.: before-or-after,
          Il re promise che sarei tornato presto.: person,
        }
      clue: '«Partirò» diventa «disse che sarebbe partito». E «tornerò»?'
      clueMarks: [promise, Tornerò]
      explanation: 'Il ritorno viene dopo la promessa: «tornerò» diventa «sarebbe tornato».'
      signs: { sarebbe tornato: verbo }
    - id: 308
      type: choice
      instruction: choose-indirect
      prompt: 'La fata chiese al bambino: «Hai paura?»'
      options:
        [
          La fata chiese al bambino se aveva paura.,
          La fata chiese al bambino se avevi paura.,
          La fata chiese al bambino se avrà paura.,
        ]
      answer: La fata chiese al bambino se aveva paura.
      hint: shift-back
      wrongHints:
        {
          La fata chiese al bambino se avevi paura.: person,
          La fata chiese al bambino se avrà paura.: same-moment,
        }
      clue: «Sei stanco?» diventa «se era stanco». E «hai paura»?
      clueMarks: [chiese, Hai]
      explanation: Dopo «chiese», il presente «hai» diventa l'imperfetto «aveva».
      signs: { aveva: verbo }
    - id: 309
      type: gapDrag
      instruction: complete-indirect
      prompt: 'Eva disse: «So nuotare».

        Disse che ___ nuotare.'
      options: [saprà, sapeva, sapevo]
      answer: sapeva
      hint: shift-back
      wrongHints: { saprà: same-moment, sapevo: person }
      clue: «Posso» diventa «disse che poteva». E «so»?
      clueMarks: [Eva disse, So]
      explanation: Dopo «disse», il presente «so» diventa l'imperfetto «sapeva».
      signs: { sapeva: verbo }
    - id: 310
      type: choice
      instruction: choose-indirect
      prompt: 'Nina rispose: «Porterò io la torta».'
      options:
        [
          Nina rispose che aveva portato lei la torta.,
          Nina rispose che avrei portato io la torta.,
          Nina rispose che avrebbe portato lei la torta.,
        ]
      answer: Nina rispose che avrebbe portato lei la torta.
      hint: done-or-to-come
      wrongHints:
        {
          Nina rispose che aveva portato lei la torta.: before-or-after,
          Nina rispose che avrei portato io la torta.: person,
        }
      clue: '«Laverò» diventa «disse che avrebbe lavato». E «porterò»?'
      clueMarks: [rispose, Porterò]
      explanation: 'Nina parlava del futuro: «porterò» diventa «avrebbe portato».'
      signs: { avrebbe portato: verbo }
    - id: 311
      type: choice
      instruction: choose-direct
      prompt: Il pescatore raccontò che aveva visto un delfino.
      options:
        [
          'Il pescatore raccontò: «Ho visto un delfino».',
          'Il pescatore raccontò: «Vedrò un delfino».',
          'Il pescatore raccontò: «Vedo un delfino».',
        ]
      answer: 'Il pescatore raccontò: «Ho visto un delfino».'
      hint: after-che
      wrongHints: { 'Il pescatore raccontò: «Vedrò un delfino».': not-yet }
      clue: '«Aveva pescato» corrisponde a «ho pescato». E «aveva visto»?'
      clueMarks: [aveva visto]
      explanation: 'Il fatto era già successo: «aveva visto» corrisponde a «ho visto».'
      signs: { Ho visto: verbo }
    - id: 312
      type: choice
      instruction: choose-indirect
      prompt: 'Le amiche dissero: «Siamo arrivate».'
      options:
        [
          Le amiche dissero che sarebbero arrivate.,
          Le amiche dissero che erano arrivate.,
          Le amiche dissero che era arrivata.,
        ]
      answer: Le amiche dissero che erano arrivate.
      hint: done-or-to-come
      wrongHints:
        { Le amiche dissero che sarebbero arrivate.: not-yet, Le amiche dissero che era arrivata.: number }
      clue: «Siamo uscite» diventa «erano uscite». E qui?
      clueMarks: [Le amiche, Siamo arrivate]
      explanation: 'Il fatto era già successo: «siamo arrivate» diventa «erano arrivate».'
      signs: { erano arrivate: verbo }
