title: Aggettivi e pronomi
order: 1
picture: backpack
restsOn: [g3-possessives, g3-pronouns]
rule: L'aggettivo accompagna un nome, il pronome sta al suo posto. Possono essere possessivi (mio), dimostrativi (questo), indefiniti (alcuni) o numerali (tre).
instructions:
  tap-possessive: Tocca l'aggettivo possessivo.
  tap-demonstrative: Tocca l'aggettivo dimostrativo.
  tap-indefinite: Tocca l'aggettivo indefinito.
  tap-numeral: Tocca l'aggettivo numerale.
  tap-pronoun: Tocca il pronome.
hints:
  owner-or-place: 'Il possessivo dice di chi è una cosa. Il dimostrativo dice se è vicina o lontana.'
  exact-or-not: "Il numerale dice un numero o il posto in fila, l'indefinito una quantità non precisa."
  possessive: Un possessivo dice di chi è una cosa. Qui serve un altro significato.
  demonstrative: Un dimostrativo indica una cosa vicina o lontana. Qui serve un altro significato.
  indefinite: Un indefinito indica una quantità non precisa. Qui serve un altro significato.
  numeral: Un numerale dice un numero preciso o il posto in una fila. Qui non serve un numero.
  with-or-instead: 'Un aggettivo accompagna un nome. Un pronome sta al posto di un nome che manca.'
  next-word: Se dopo la parola c'è il suo nome, è un aggettivo. Se il nome manca, è un pronome.
  noun: Hai scelto un nome. L'aggettivo invece è una parola che accompagna un nome.
  quality: Un qualificativo dice com'è una cosa. Qui serve un altro tipo di aggettivo.
  near: "«Questa» indica una cosa vicina a chi parla. Rileggi la domanda: dov'è la barca?"
  what-it-says: "Che cosa dice l'aggettivo: di chi è una cosa, se è vicina, la quantità o l'ordine?"
  not-repeated: La parola che hai scelto non sostituisce un nome. Cerca dove un nome non è ripetuto.
  try-boat: "Di' ogni parola con «barca». Ti fa capire che è vicina, che è lontana o di chi è?"
  find-place: 'Cerca la parola che fa capire se una cosa è vicina o lontana.'
  find-owner: 'Cerca la parola che dice a chi appartiene una cosa.'
  find-amount: 'Cerca la parola che indica una quantità, ma senza un numero preciso.'
  find-number: "Un numerale può dire anche l'ordine, come «primo». Cerca una parola così."
  numeral-check: 'Un numerale si può scrivere con un numero preciso. Puoi farlo con questa parola?'
  two-steps: "La parola accompagna un nome o lo sostituisce? Dice di chi è, dov'è o quanti sono?"
  two-steps-amount: 'La parola accompagna un nome o lo sostituisce? Dice un numero preciso oppure no?'
  two-steps-owner: "La parola accompagna un nome o lo sostituisce? Dice di chi è una cosa o dov'è?"
  two-steps-place: 'La parola accompagna un nome o lo sostituisce? Indica una posizione o una quantità?'
lessons:
  1:
    schema:
      - picture: handbag
        term: aggettivo possessivo
        test: Dice di chi è? Mio, tuo, suo, nostro, vostro, loro.
        example: il <suo:aggettivo> ombrello
      - picture: round-pushpin
        term: 'dimostrativo: vicino'
        test: Indica una cosa vicina? Questo, questa, questi, queste.
        example: <questo:aggettivo> ombrello, qui
      - picture: telescope
        term: 'dimostrativo: lontano'
        test: Indica una cosa lontana? Quel, quella, quei, quegli.
        example: <quello:aggettivo> zaino, là
    steps:
      - lapis: 'Che aggettivo è «quel»? Provo a chiedere: di chi è il faro?'
        show: Guarda <quel> faro.
        silent: yes
      - lapis: 'Non lo dice. Però posso aggiungere «là»: indica una cosa lontana.'
        show: Guarda quel faro <là>.
        picture: telescope
      - lapis: Un aggettivo che indica vicino o lontano è dimostrativo.
        show: 'Guarda <quel:aggettivo> faro.

          dimostrativo'
        picture: telescope
        silent: yes
    practice:
      lapis: 'Ora prova tu. «Vostra» dice di chi è la tenda: tocca «Possessivo».'
      type: choice
      prompt: 'Ecco la vostra tenda.

        Che aggettivo è «vostra»?'
      options: [Dimostrativo, Possessivo]
      answer: Possessivo
      explanation: '«Vostra» dice di chi è la tenda: è un aggettivo possessivo.'
      signs: { vostra: aggettivo }
      look: [vostra]
  2:
    schema:
      - picture: input-numbers
        term: aggettivo numerale
        test: Puoi scriverlo con un numero preciso?
        example: <sette:aggettivo> mele
      - picture: 2nd-place-medal
        term: 'numerale: il posto in fila'
        test: Dice un posto preciso, come primo o secondo?
        example: il <secondo:aggettivo> posto
      - picture: red-question-mark
        term: aggettivo indefinito
        test: Dice una quantità, ma senza un numero preciso?
        example: <molti:aggettivo> libri, <poche:aggettivo> mele
    steps:
      - lapis: Quanti sono i palloncini? Provo a scrivere il numero.
        show: Ho <cinque> palloncini.
        picture: balloon x5
      - lapis: 'Ci riesco! Il numero è preciso: «cinque» è un numerale.'
        show: "Ho <5> palloncini.\nnumerale"
        picture: balloon x5
        silent: yes
      - lapis: 'Con «molti» non so quale numero scrivere: è un indefinito.'
        show: 'Ho <molti:aggettivo> palloncini.

          indefinito'
        aloud: Ho molti palloncini.
    practice:
      lapis: 'Ora prova tu. «Alcune» non dice un numero preciso: tocca «Indefinito».'
      type: choice
      prompt: 'Ho letto alcune pagine.

        Che aggettivo è «alcune»?'
      options: [Numerale, Indefinito, Possessivo]
      answer: Indefinito
      explanation: '«Alcune» non dice il numero preciso delle pagine: è un aggettivo indefinito.'
      signs: { alcune: aggettivo }
      look: [alcune]
  3:
    schema:
      - sign: aggettivo
        term: aggettivo
        test: Subito accanto c'è il suo nome?
        example: Prendi <questa:aggettivo> <tazza:nome>.
      - sign: pronome
        term: pronome
        test: Il nome manca e la parola sta al suo posto?
        example: Prendi <questa:pronome>.
      - picture: handbag
        term: possessivo, dimostrativo
        test: Dice di chi è? Oppure indica vicino o lontano?
        example: la <sua:pronome>; <quelle:pronome>
      - picture: input-numbers
        term: numerale, indefinito
        test: Dice un numero preciso? Oppure una quantità non precisa?
        example: <due:pronome>; <poche:pronome>
    steps:
      - lapis: '«Mia» ha accanto il suo nome, «felpa»: è un aggettivo.'
        show: 'La <mia:aggettivo> <felpa:nome> è rossa,

          la tua felpa è blu.'
      - lapis: 'Non voglio ripetere «felpa»: la seconda volta tolgo il nome.'
        show: 'La mia felpa è rossa,

          la <tua> ___ è blu.'
        silent: yes
      - lapis: 'Ora «tua» sta al posto del nome e dice di chi è: è un pronome possessivo.'
        show: 'La <mia:aggettivo> felpa è rossa,

          la <tua:pronome> è blu.'
    practice:
      lapis: 'Ora prova tu. «Quella» ha accanto il nome: tocca «Aggettivo dimostrativo».'
      type: choice
      prompt: "Apri quella porta.

        Che cos'è «quella»?"
      options: [Pronome dimostrativo, Aggettivo dimostrativo, Aggettivo possessivo]
      answer: Aggettivo dimostrativo
      explanation: «Quella» accompagna il nome «porta» e la indica da lontano.
      signs: { quella: aggettivo, porta: nome }
      look: [quella]
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-answer
      prompt: 'Il mio cane dorme sul tappeto.

        Che aggettivo è «mio»?'
      look: [mio]
      options: [Possessivo, Dimostrativo]
      answer: Possessivo
      hint: owner-or-place
      wrongHints: { Dimostrativo: demonstrative }
      clue: '«Mio» dice di chi è il cane o dove si trova?'
      clueMarks: [mio, cane]
      explanation: '«Mio» dice di chi è il cane: è un aggettivo possessivo.'
      signs: { mio: aggettivo, cane: nome }
    - id: 102
      type: sort
      instruction: sort-words
      prompt: Possessivo o dimostrativo?
      groups: [Possessivi, Dimostrativi]
      options: [tua, questo, quella, mio]
      answer: [mio, tua]
      hint: owner-or-place
      clue: '«La tua penna», «quella penna»: quale dice di chi è?'
      clueMarks: [tua, quella]
      explanation: '«Mio» e «tua» dicono di chi è una cosa. «Questo» e «quella» dicono se è vicina o lontana.'
      signs: { tua: aggettivo, quella: aggettivo }
    - id: 103
      type: tapWord
      instruction: tap-demonstrative
      picture: peach
      prompt: Questa pesca è matura.
      say: Questa pesca è matura.
      options: [Questa, pesca, è, matura]
      answer: Questa
      hint: find-place
      wrongHints: { pesca: noun, matura: quality }
      clue: La pesca è qui, vicino a me. Quale parola la indica?
      clueMarks: [pesca]
      explanation: '«Questa» indica una pesca vicina a chi parla: è un aggettivo dimostrativo.'
      signs: { Questa: aggettivo, pesca: nome }
    - id: 104
      type: choice
      instruction: choose-answer
      prompt: 'Quella nuvola porta pioggia.

        Che aggettivo è «quella»?'
      look: [quella]
      options: [Possessivo, Dimostrativo]
      answer: Dimostrativo
      hint: owner-or-place
      wrongHints: { Possessivo: possessive }
      clue: '«Quella» dice di chi è la nuvola o dove si trova?'
      clueMarks: [Quella, nuvola]
      explanation: '«Quella» indica una nuvola lontana da chi parla: è un aggettivo dimostrativo.'
      signs: { Quella: aggettivo, nuvola: nome }
    - id: 105
      type: tapWord
      instruction: tap-possessive
      picture: school
      prompt: La nostra aula ha le finestre grandi.
      say: La nostra aula ha le finestre grandi.
      options: [La, nostra, aula, ha, le, finestre, grandi]
      answer: nostra
      hint: find-owner
      wrongHints: { aula: noun, finestre: noun, grandi: quality }
      clue: «Grandi» dice come sono le finestre. Di chi è l'aula?
      clueMarks: [aula]
      explanation: "«Nostra» dice di chi è l'aula: è un aggettivo possessivo."
      signs: { nostra: aggettivo, aula: nome }
    - id: 106
      type: sort
      instruction: sort-cards
      prompt: Che tipo di aggettivo c'è?
      groups: [Possessivo, Dimostrativo]
      options: [quel ponte, queste scarpe, i vostri quaderni, quei fiori]
      answer: [i vostri quaderni]
      hint: owner-or-place
      clue: '«Quel ponte», «i vostri quaderni»: quale dice di chi è una cosa?'
      clueMarks: [quel, vostri]
      explanation: Solo «vostri» dice di chi è una cosa. «Quei», «queste» e «quel» sono dimostrativi.
      signs: { vostri: aggettivo, quel: aggettivo }
    - id: 107
      type: choice
      instruction: choose-answer
      prompt: 'I gemelli lavano le loro bici.

        Che aggettivo è «loro»?'
      look: [loro]
      options: [Possessivo, Dimostrativo]
      answer: Possessivo
      hint: owner-or-place
      wrongHints: { Dimostrativo: demonstrative }
      clue: '«Loro» dice di chi sono le bici o dove si trovano?'
      clueMarks: [I gemelli, bici]
      explanation: '«Loro» dice che le bici sono dei gemelli: è un aggettivo possessivo.'
      signs: { loro: aggettivo, bici: nome }
    - id: 108
      type: tapWord
      instruction: tap-demonstrative
      picture: office-building
      prompt: Mio fratello abita in quel palazzo.
      say: Mio fratello abita in quel palazzo.
      options: [Mio, fratello, abita, in, quel, palazzo]
      answer: quel
      hint: owner-or-place
      wrongHints: { Mio: possessive, fratello: noun, palazzo: noun }
      clue: Il palazzo è là, lontano. Quale parola lo indica?
      clueMarks: [palazzo]
      explanation: '«Quel» indica un palazzo lontano: è dimostrativo. «Mio» invece è possessivo.'
      signs: { quel: aggettivo, Mio: aggettivo }
    - id: 109
      type: choice
      instruction: choose-answer
      prompt: 'Chi ha perso questi guanti?

        Che aggettivo è «questi»?'
      look: [questi]
      options: [Dimostrativo, Possessivo]
      answer: Dimostrativo
      hint: owner-or-place
      wrongHints: { Possessivo: possessive }
      clue: '«Questi» dice di chi sono i guanti o dove si trovano?'
      clueMarks: [questi, guanti]
      explanation: '«Questi» indica dei guanti vicini a chi parla: è un aggettivo dimostrativo.'
      signs: { questi: aggettivo, guanti: nome }
    - id: 110
      type: sort
      instruction: sort-cards
      prompt: L'aggettivo è possessivo o dimostrativo?
      groups: [Possessivo, Dimostrativo]
      options: [la sua borsa, quegli alberi, le tue matite, i miei amici]
      answer: [la sua borsa, i miei amici, le tue matite]
      hint: owner-or-place
      clue: '«La sua borsa», «quegli alberi»: quale dice di chi è una cosa?'
      clueMarks: [sua, quegli]
      explanation: '«Sua», «miei» e «tue» sono possessivi. «Quegli» indica alberi lontani: è dimostrativo.'
      signs: { sua: aggettivo, quegli: aggettivo }
    - id: 111
      type: tapWord
      instruction: tap-possessive
      picture: books
      prompt: Metti i tuoi libri su questo scaffale.
      say: Metti i tuoi libri su questo scaffale.
      options: [Metti, i, tuoi, libri, su, questo, scaffale]
      answer: tuoi
      hint: owner-or-place
      wrongHints: { questo: demonstrative, libri: noun, scaffale: noun }
      clue: Ci sono libri e uno scaffale. Di chi sono i libri?
      clueMarks: [libri]
      explanation: '«Tuoi» dice di chi sono i libri: è possessivo. «Questo» invece è dimostrativo.'
      signs: { tuoi: aggettivo, questo: aggettivo }
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: Quale aggettivo indica una barca lontana da chi parla?
      options: [nostra, questa, quella]
      answer: quella
      hint: try-boat
      wrongHints: { nostra: possessive, questa: near }
      clue: La barca è laggiù. Con quale parola la indichi?
      clueMarks: [lontana]
      explanation: '«Quella barca» è lontana da chi parla. «Questa barca» invece è vicina.'
      signs: { quella: aggettivo }
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: 'Nel nido ci sono tre uova.

        Che aggettivo è «tre»?'
      look: [tre]
      options: [Indefinito, Numerale, Dimostrativo]
      answer: Numerale
      hint: exact-or-not
      wrongHints: { Indefinito: indefinite, Dimostrativo: demonstrative }
      clue: '«Tre uova»: so di preciso quante sono?'
      clueMarks: [tre, uova]
      explanation: '«Tre» dice il numero preciso delle uova: è un aggettivo numerale.'
      signs: { tre: aggettivo, uova: nome }
    - id: 202
      type: sort
      instruction: sort-words
      prompt: Indefinito o numerale?
      groups: [Indefiniti, Numerali]
      options: [alcuni, dodici, otto, parecchi]
      answer: [alcuni, parecchi]
      hint: exact-or-not
      clue: '«Otto amici», «alcuni amici»: quale dice il numero preciso?'
      clueMarks: [otto, alcuni]
      explanation: '«Alcuni» e «parecchi» non dicono un numero preciso. «Otto» e «dodici» sì.'
      signs: { otto: aggettivo, alcuni: aggettivo }
    - id: 203
      type: tapWord
      instruction: tap-indefinite
      picture: butterfly
      prompt: Sul prato volano molte farfalle bianche.
      say: Sul prato volano molte farfalle bianche.
      options: [Sul, prato, volano, molte, farfalle, bianche]
      answer: molte
      hint: find-amount
      wrongHints: { prato: noun, farfalle: noun, bianche: quality }
      clue: «Bianche» dice come sono. Quante sono le farfalle?
      clueMarks: [farfalle]
      explanation: '«Molte» non dice il numero preciso delle farfalle: è un aggettivo indefinito.'
      signs: { molte: aggettivo, farfalle: nome }
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: 'Ho raccolto qualche conchiglia.

        Che aggettivo è «qualche»?'
      look: [qualche]
      options: [Numerale, Indefinito, Dimostrativo]
      answer: Indefinito
      hint: exact-or-not
      wrongHints: { Numerale: numeral-check, Dimostrativo: demonstrative }
      clue: '«Qualche conchiglia»: so di preciso quante sono?'
      clueMarks: [qualche, conchiglia]
      explanation: '«Qualche» non dice il numero preciso delle conchiglie: è un aggettivo indefinito.'
      signs: { qualche: aggettivo, conchiglia: nome }
    - id: 205
      type: tapWord
      instruction: tap-numeral
      prompt: Mia zia abita al quinto piano.
      options: [Mia, zia, abita, al, quinto, piano]
      answer: quinto
      hint: find-number
      wrongHints: { Mia: possessive, zia: noun, piano: noun }
      clue: In ascensore premo un numero. Quale parola lo dice?
      clueMarks: [piano]
      explanation: '«Quinto» dice che il piano è il numero cinque: è un aggettivo numerale.'
      signs: { quinto: aggettivo, piano: nome }
    - id: 206
      type: sort
      instruction: sort-cards
      prompt: Che tipo di aggettivo c'è?
      groups: [Indefinito, Numerale]
      options: [pochi minuti, troppo sale, cento passi, tante stelle]
      answer: [pochi minuti, tante stelle, troppo sale]
      hint: exact-or-not
      clue: '«Cento passi», «pochi minuti»: quale dice il numero preciso?'
      clueMarks: [cento, pochi]
      explanation: Solo «cento» dice un numero preciso. «Pochi», «tante» e «troppo» sono indefiniti.
      signs: { cento: aggettivo, pochi: aggettivo }
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: 'Nadia siede in terza fila.

        Che aggettivo è «terza»?'
      look: [terza]
      options: [Indefinito, Numerale, Dimostrativo, Possessivo]
      answer: Numerale
      hint: what-it-says
      wrongHints: { Indefinito: indefinite, Possessivo: possessive, Dimostrativo: demonstrative }
      clue: 'Prima fila, seconda fila, terza fila: so il posto preciso?'
      clueMarks: [terza, fila]
      explanation: '«Terza» dice che la fila è la numero tre: è un aggettivo numerale.'
      signs: { terza: aggettivo, fila: nome }
    - id: 208
      type: tapWord
      instruction: tap-indefinite
      picture: seedling
      prompt: Due bambini hanno piantato alcuni semi.
      say: Due bambini hanno piantato alcuni semi.
      options: [Due, bambini, hanno, piantato, alcuni, semi]
      answer: alcuni
      hint: exact-or-not
      wrongHints: { Due: numeral, bambini: noun, semi: noun }
      clue: 'So di preciso quanti sono i bambini? E quanti sono i semi?'
      clueMarks: [bambini, semi]
      explanation: '«Alcuni» non dice il numero preciso dei semi: è indefinito. «Due» invece è numerale.'
      signs: { alcuni: aggettivo, Due: aggettivo }
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: "Nel vaso c'è poca acqua.

        Che aggettivo è «poca»?"
      look: [poca]
      options: [Dimostrativo, Numerale, Possessivo, Indefinito]
      answer: Indefinito
      hint: exact-or-not
      wrongHints: { Numerale: numeral-check, Possessivo: possessive, Dimostrativo: demonstrative }
      clue: "«Poca acqua»: so di preciso quanta ce n'è?"
      clueMarks: [poca, acqua]
      explanation: '«Poca» indica una quantità di acqua non precisa: è un aggettivo indefinito.'
      signs: { poca: aggettivo, acqua: nome }
    - id: 210
      type: sort
      instruction: sort-cards
      prompt: L'aggettivo è indefinito o numerale?
      groups: [Indefinito, Numerale]
      options: [la quarta pagina, qualche giorno, il sesto mese, venti figurine]
      answer: [qualche giorno]
      hint: exact-or-not
      clue: 'La quarta pagina è la numero quattro. «Qualche» dice un numero?'
      clueMarks: [quarta, qualche]
      explanation: '«Qualche» non dice un numero preciso. «Sesto», «venti» e «quarta» sono numerali.'
      signs: { quarta: aggettivo, qualche: aggettivo }
    - id: 211
      type: tapWord
      instruction: tap-numeral
      picture: pizza
      prompt: Con tanta farina facciamo quattro pizze.
      say: Con tanta farina facciamo quattro pizze.
      options: [Con, tanta, farina, facciamo, quattro, pizze]
      answer: quattro
      hint: exact-or-not
      wrongHints: { tanta: indefinite, farina: noun, pizze: noun }
      clue: 'Quanta farina? Quante pizze? Quale risposta è un numero preciso?'
      clueMarks: [farina, pizze]
      explanation: '«Quattro» dice il numero preciso delle pizze: è numerale. «Tanta» invece è indefinito.'
      signs: { quattro: aggettivo, tanta: aggettivo }
    - id: 212
      type: choice
      instruction: choose-answer
      prompt: Dove c'è un aggettivo indefinito?
      options: [questi dolci, i tuoi dolci, tredici dolci, troppi dolci]
      answer: troppi dolci
      hint: exact-or-not
      wrongHints: { tredici dolci: numeral, questi dolci: demonstrative, i tuoi dolci: possessive }
      clue: '«Tredici», «troppi»: quale non dice il numero preciso dei dolci?'
      clueMarks: [tredici, troppi]
      explanation: '«Troppi» non dice il numero preciso dei dolci: è un aggettivo indefinito.'
      signs: { troppi: aggettivo }
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      prompt: "Il mio zaino è blu, il tuo è verde.

        Che cos'è «tuo»?"
      look: [tuo]
      options: [Pronome dimostrativo, Aggettivo possessivo, Pronome possessivo]
      answer: Pronome possessivo
      hint: two-steps-owner
      wrongHints: { Aggettivo possessivo: next-word, Pronome dimostrativo: demonstrative }
      clue: "Dopo «tuo» c'è «zaino»? «Tuo» dice di chi è o dove si trova?"
      clueMarks: [tuo è]
      explanation: '«Tuo» sta al posto del nome «zaino» e dice di chi è: è un pronome possessivo.'
      signs: { tuo: pronome, mio: aggettivo }
    - id: 302
      type: sort
      instruction: sort-sentences
      prompt: La parola tra virgolette è aggettivo o pronome?
      groups: [Aggettivo, Pronome]
      options: [Uso la «mia»., Prendo «quello»., Leggo «questo» libro., Ecco la «tua» penna.]
      answer: [Leggo «questo» libro., Ecco la «tua» penna.]
      hint: with-or-instead
      clue: Dopo «questo» c'è «libro». E dopo «quello» c'è un nome?
      clueMarks: [libro, quello]
      explanation: '«Questo» e «tua» accompagnano un nome. «Quello» e «mia» stanno al posto di un nome.'
      signs: { questo: aggettivo, quello: pronome, mia: pronome }
    - id: 303
      type: tapWord
      instruction: tap-pronoun
      prompt: Questa strada è corta, quella è lunga.
      options: [Questa, strada, è, corta, quella, è, lunga]
      answer: quella
      hint: with-or-instead
      wrongHints:
        { Questa: next-word, strada: not-repeated, è: not-repeated, corta: not-repeated, lunga: not-repeated }
      clue: 'Le strade sono due. Dove manca la parola «strada»?'
      clueMarks: [strada]
      explanation: '«Quella» sta al posto del nome «strada»: è un pronome. «Questa» accompagna il nome.'
      signs: { quella: pronome, Questa: aggettivo }
    - id: 304
      type: choice
      instruction: choose-answer
      prompt: "Quei cavalli corrono nel prato.

        Che cos'è «quei»?"
      look: [quei]
      options: [Pronome dimostrativo, Aggettivo dimostrativo, Aggettivo indefinito]
      answer: Aggettivo dimostrativo
      hint: two-steps-place
      wrongHints: { Pronome dimostrativo: next-word, Aggettivo indefinito: indefinite }
      clue: '«Quei» sta con il nome «cavalli». Dice dove sono o quanti sono?'
      clueMarks: [Quei, cavalli]
      explanation: '«Quei» accompagna il nome «cavalli» e li indica da lontano: è un aggettivo dimostrativo.'
      signs: { Quei: aggettivo, cavalli: nome }
    - id: 305
      type: choice
      instruction: choose-answer
      prompt: "Molti bambini giocano, alcuni leggono.

        Che cos'è «alcuni»?"
      look: [alcuni]
      options: [Pronome numerale, Aggettivo indefinito, Pronome indefinito]
      answer: Pronome indefinito
      hint: two-steps-amount
      wrongHints: { Aggettivo indefinito: next-word, Pronome numerale: numeral-check }
      clue: "«Alcuni leggono»: c'è un nome? So di preciso quanti sono?"
      clueMarks: [leggono]
      explanation: '«Alcuni» sta al posto di «bambini» e non dice un numero preciso: è un pronome indefinito.'
      signs: { alcuni: pronome, Molti: aggettivo }
    - id: 306
      type: tapWord
      instruction: tap-pronoun
      prompt: La vostra squadra gioca contro la nostra.
      options: [La, vostra, squadra, gioca, contro, la, nostra]
      answer: nostra
      hint: with-or-instead
      wrongHints:
        {
          vostra: next-word,
          La: not-repeated,
          squadra: not-repeated,
          gioca: not-repeated,
          contro: not-repeated,
          la: not-repeated,
        }
      clue: Le squadre sono due. Dove manca la parola «squadra»?
      clueMarks: [squadra]
      explanation: '«Nostra» sta al posto del nome «squadra»: è un pronome. «Vostra» accompagna il nome.'
      signs: { nostra: pronome, vostra: aggettivo }
    - id: 307
      type: sort
      instruction: sort-sentences
      prompt: Tra virgolette c'è un aggettivo o un pronome?
      groups: [Aggettivo, Pronome]
      options: [Ho «tanti» cugini., '«Qualcuno» bussa.', '«Tutti» ridono.', '«Nessuno» parla.']
      answer: [Ho «tanti» cugini.]
      hint: with-or-instead
      clue: "Dopo «tanti» c'è il nome «cugini». E dopo «tutti» c'è un nome?"
      clueMarks: [cugini, ridono]
      explanation: Solo «tanti» accompagna un nome, «cugini». «Qualcuno», «tutti» e «nessuno» sono pronomi.
      signs: { tanti: aggettivo, Tutti: pronome }
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: "Sara presta i suoi colori a Omar.

        Che cos'è «suoi»?"
      look: [suoi]
      options: [Pronome possessivo, Aggettivo dimostrativo, Aggettivo possessivo]
      answer: Aggettivo possessivo
      hint: two-steps-owner
      wrongHints: { Pronome possessivo: next-word, Aggettivo dimostrativo: demonstrative }
      clue: '«Suoi» sta con il nome «colori». Dice di chi sono o dove sono?'
      clueMarks: [suoi, colori]
      explanation: '«Suoi» accompagna il nome «colori» e dice di chi sono: è un aggettivo possessivo.'
      signs: { suoi: aggettivo, colori: nome }
    - id: 309
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «queste» è un pronome?
      look: [queste]
      options: [Lava bene queste mele., Tra le mele scelgo queste., Queste mele sono dolci.]
      answer: Tra le mele scelgo queste.
      hint: with-or-instead
      wrongHints: { Queste mele sono dolci.: next-word, Lava bene queste mele.: next-word }
      clue: Guardo subito dopo «queste». Dove manca «mele»?
      clueMarks: [mele]
      explanation: 'In «scelgo queste», la parola «queste» sta al posto del nome «mele»: è un pronome.'
      signs: { scelgo <queste>: pronome }
    - id: 310
      type: tapWord
      instruction: tap-pronoun
      prompt: Pochi alunni vanno a piedi, molti prendono il tram.
      options: [Pochi, alunni, vanno, a, piedi, molti, prendono, il, tram]
      answer: molti
      hint: with-or-instead
      wrongHints:
        {
          Pochi: next-word,
          alunni: not-repeated,
          vanno: not-repeated,
          a: not-repeated,
          piedi: not-repeated,
          prendono: not-repeated,
          il: not-repeated,
          tram: not-repeated,
        }
      clue: I gruppi di alunni sono due. Dove manca la parola «alunni»?
      clueMarks: [alunni, prendono]
      explanation: '«Molti» sta al posto del nome «alunni»: è un pronome. «Pochi» accompagna il nome.'
      signs: { molti: pronome, Pochi: aggettivo }
    - id: 311
      type: sort
      instruction: sort-sentences
      prompt: Aggettivo o pronome? Guarda la parola tra virgolette.
      groups: [Aggettivo, Pronome]
      options: ['«Mio» zio cucina.', '«Quel» treno parte.', Bevo «poco» latte., '«Questa» è rotta.']
      answer: ['«Quel» treno parte.', Bevo «poco» latte., '«Mio» zio cucina.']
      hint: with-or-instead
      clue: "Dopo «quel» c'è il nome «treno». E dopo «questa» c'è un nome?"
      clueMarks: [treno, Questa]
      explanation: '«Quel», «poco» e «mio» accompagnano un nome. «Questa» sta al posto di un nome.'
      signs: { Quel: aggettivo, Questa: pronome }
    - id: 312
      type: choice
      instruction: choose-answer
      prompt: "Lascia quel bicchiere e usa questo.

        Che cos'è «questo»?"
      look: [questo]
      options: [Pronome possessivo, Pronome indefinito, Pronome dimostrativo, Aggettivo dimostrativo]
      answer: Pronome dimostrativo
      hint: two-steps
      wrongHints:
        { Aggettivo dimostrativo: next-word, Pronome possessivo: possessive, Pronome indefinito: indefinite }
      clue: "«Usa questo»: c'è un nome? Capisco di chi è il bicchiere o dov'è?"
      clueMarks: [usa questo]
      explanation: '«Questo» sta al posto di «bicchiere» e ne indica uno vicino: è un pronome dimostrativo.'
      signs: { questo: pronome, quel: aggettivo }
