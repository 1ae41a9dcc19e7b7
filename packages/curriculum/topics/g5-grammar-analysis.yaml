title: L'analisi grammaticale
order: 9
picture: magnifying-glass-tilted-left
rule: L'analisi grammaticale studia una parola alla volta. Prima dici che parte del discorso è. Poi aggiungi genere e numero oppure, per i verbi, modo, tempo e persona.
example: '«Gatte» è un nome comune di animale, femminile, plurale.'
instructions:
  name-class: Che cos'è la parola tra virgolette?
  tap-the-adverb: Tocca l'avverbio.
  tap-the-pronoun: Tocca il pronome.
  tap-the-adjective: Tocca l'aggettivo.
  tap-the-conjunction: Tocca la congiunzione.
  tap-the-verb: Tocca il verbo.
  name-gender-number: Tocca genere e numero del nome tra virgolette.
  name-verb-tense: Tocca il tempo del verbo tra virgolette.
  name-verb-person: Tocca la persona del verbo tra virgolette.
  tap-feminine-plural: Tocca il nome femminile plurale.
  tap-future-verb: Tocca il verbo al futuro.
  choose-analysis: Tocca l'analisi della parte tra virgolette.
hints:
  word-job: "Guarda che cosa fa la parola nella frase: nomina, descrive, unisce, dice un'azione?"
  noun-or-verb: Un nome può avere l'articolo. Un verbo cambia con la persona e con il tempo.
  adjective-or-adverb: L'aggettivo si accorda con un nome. L'avverbio dice come, dove, quando o quanto.
  with-or-instead: Articoli e aggettivi accompagnano un nome. Il pronome sta al posto del nome.
  small-words: La preposizione apre un complemento. La congiunzione unisce parole o frasi.
  gender-number: "Guarda l'articolo e le parole vicine: maschile o femminile? Singolare o plurale?"
  verb-form: Guarda come finisce il verbo e se ha l'ausiliare. Chi fa l'azione? Quando?
  each-part: 'Controlla un pezzo alla volta: che cosa fa la parola e che forma ha.'
levels:
  1:
    - id: 101
      type: choice
      instruction: name-class
      prompt: Il «faro» illumina il porto.
      options: [Nome, Verbo, Aggettivo]
      answer: Nome
      hint: word-job
      wrongHints: { Verbo: noun-or-verb, Aggettivo: adjective-or-adverb }
      explanation: "«Faro» indica una cosa e ha l'articolo «il»: è un nome."
    - id: 102
      type: tapWord
      instruction: tap-the-adjective
      prompt: Una volpe curiosa annusa il cespuglio.
      options: [Una, volpe, curiosa, annusa, il, cespuglio]
      answer: curiosa
      hint: word-job
      wrongHints:
        {
          Una: with-or-instead,
          volpe: noun-or-verb,
          annusa: noun-or-verb,
          il: with-or-instead,
          cespuglio: noun-or-verb,
        }
      explanation: "«Curiosa» dice com'è la volpe: è un aggettivo."
    - id: 103
      type: choice
      instruction: name-class
      prompt: Omar «porta» i libri in classe.
      options: [Nome, Verbo, Avverbio]
      answer: Verbo
      hint: word-job
      wrongHints: { Nome: noun-or-verb, Avverbio: adjective-or-adverb }
      explanation: 'Qui «porta» dice che cosa fa Omar: è il verbo «portare».'
    - id: 104
      type: tapWord
      instruction: tap-the-adverb
      prompt: La piccola tartaruga cammina lentamente.
      options: [La, piccola, tartaruga, cammina, lentamente]
      answer: lentamente
      hint: word-job
      wrongHints: { piccola: adjective-or-adverb, tartaruga: noun-or-verb, cammina: noun-or-verb }
      explanation: '«Lentamente» dice come cammina la tartaruga: è un avverbio.'
    - id: 105
      type: choice
      instruction: name-class
      prompt: Vado al mercato «con» la nonna.
      options: [Congiunzione, Articolo, Preposizione]
      answer: Preposizione
      hint: word-job
      wrongHints: { Congiunzione: small-words, Articolo: with-or-instead }
      explanation: '«Con» apre il complemento «con la nonna»: è una preposizione.'
    - id: 106
      type: tapWord
      instruction: tap-the-pronoun
      prompt: Domani noi puliamo la spiaggia.
      options: [Domani, noi, puliamo, la, spiaggia]
      answer: noi
      hint: word-job
      wrongHints:
        { Domani: adjective-or-adverb, puliamo: noun-or-verb, la: with-or-instead, spiaggia: noun-or-verb }
      explanation: '«Noi» sta al posto dei nomi di chi pulisce: è un pronome.'
    - id: 107
      type: choice
      instruction: name-class
      prompt: Chiara sbuccia «un» mandarino.
      options: [Articolo, Pronome, Preposizione]
      answer: Articolo
      hint: word-job
      wrongHints: { Pronome: with-or-instead, Preposizione: small-words }
      explanation: '«Un» accompagna il nome «mandarino»: è un articolo indeterminativo.'
    - id: 108
      type: tapWord
      instruction: tap-the-conjunction
      prompt: Esco con Ada, ma torno presto.
      options: [Esco, con, Ada, ma, torno, presto]
      answer: ma
      hint: word-job
      wrongHints: { con: small-words, presto: adjective-or-adverb }
      explanation: '«Ma» unisce le due frasi: è una congiunzione.'
    - id: 109
      type: choice
      instruction: name-class
      prompt: Gli zii arrivano «oggi».
      options: [Aggettivo, Avverbio, Verbo]
      answer: Avverbio
      hint: word-job
      wrongHints: { Aggettivo: adjective-or-adverb, Verbo: noun-or-verb }
      explanation: '«Oggi» dice quando arrivano gli zii: è un avverbio di tempo.'
    - id: 110
      type: tapWord
      instruction: tap-the-verb
      prompt: La corsa comincia alle dieci.
      options: [La, corsa, comincia, alle, dieci]
      answer: comincia
      hint: word-job
      wrongHints: { corsa: noun-or-verb, alle: small-words }
      explanation: "«Comincia» è il verbo. «Corsa» ha l'articolo ed è un nome."
    - id: 111
      type: choice
      instruction: name-class
      prompt: Prendo la mela e «la» lavo.
      options: [Articolo, Pronome, Preposizione]
      answer: Pronome
      hint: word-job
      wrongHints: { Articolo: with-or-instead, Preposizione: small-words }
      explanation: 'Davanti a «lavo», «la» sta al posto di «mela»: è un pronome.'
    - id: 112
      type: choice
      instruction: name-class
      prompt: Metto gli stivali «perché» piove.
      options: [Preposizione, Pronome, Congiunzione]
      answer: Congiunzione
      hint: word-job
      wrongHints: { Preposizione: small-words, Pronome: with-or-instead }
      explanation: '«Perché» unisce due frasi e spiega il motivo: è una congiunzione.'
  2:
    - id: 201
      type: choice
      instruction: name-gender-number
      prompt: Le «chiavi» sono nella borsa.
      options: [Maschile plurale, Femminile plurale, Femminile singolare]
      answer: Femminile plurale
      hint: each-part
      wrongHints: { Maschile plurale: gender-number, Femminile singolare: gender-number }
      explanation: L'articolo «le» mostra che «chiavi» è femminile plurale.
    - id: 202
      type: choice
      instruction: name-verb-tense
      prompt: Da piccola Rita «abitava» a Bari.
      options: [Presente, Imperfetto, Passato remoto]
      answer: Imperfetto
      hint: each-part
      wrongHints: { Presente: verb-form, Passato remoto: verb-form }
      explanation: "«Abitava» finisce in «-ava»: è l'imperfetto di «abitare»."
    - id: 203
      type: tapWord
      instruction: tap-feminine-plural
      prompt: I bambini guardano le navi dal ponte.
      options: [I, bambini, guardano, le, navi, dal, ponte]
      answer: navi
      hint: each-part
      wrongHints:
        { bambini: gender-number, guardano: noun-or-verb, le: with-or-instead, ponte: gender-number }
      explanation: "«Navi» ha l'articolo «le»: è un nome femminile plurale."
    - id: 204
      type: choice
      instruction: name-gender-number
      prompt: Ho risolto il «problema» di geometria.
      options: [Maschile singolare, Femminile singolare, Maschile plurale]
      answer: Maschile singolare
      hint: each-part
      wrongHints: { Femminile singolare: gender-number, Maschile plurale: gender-number }
      explanation: "«Problema» finisce in «-a», ma ha l'articolo «il»: è maschile singolare."
    - id: 205
      type: choice
      instruction: name-verb-person
      prompt: Perché «ridete» così tanto?
      options: [Seconda singolare, Terza plurale, Seconda plurale]
      answer: Seconda plurale
      hint: each-part
      wrongHints: { Seconda singolare: verb-form, Terza plurale: verb-form }
      explanation: 'Si dice «voi ridete»: è la seconda persona plurale.'
    - id: 206
      type: tapWord
      instruction: tap-future-verb
      prompt: Oggi studio, ma domani giocherò con te.
      options: [Oggi, studio, ma, domani, giocherò, con, te]
      answer: giocherò
      hint: each-part
      wrongHints: { studio: verb-form, domani: adjective-or-adverb }
      explanation: '«Giocherò» è il futuro semplice di «giocare». «Studio» è al presente.'
    - id: 207
      type: choice
      instruction: name-gender-number
      prompt: Alza la «mano» per parlare.
      options: [Maschile singolare, Femminile plurale, Femminile singolare]
      answer: Femminile singolare
      hint: each-part
      wrongHints: { Maschile singolare: gender-number, Femminile plurale: gender-number }
      explanation: "«Mano» finisce in «-o», ma ha l'articolo «la»: è femminile singolare."
    - id: 208
      type: choice
      instruction: name-verb-tense
      prompt: I miei amici «hanno vinto» il torneo.
      options: [Presente, Passato prossimo, Trapassato prossimo]
      answer: Passato prossimo
      hint: each-part
      wrongHints: { Presente: verb-form, Trapassato prossimo: verb-form }
      explanation: '«Hanno» al presente più il participio «vinto» forma il passato prossimo.'
    - id: 209
      type: sort
      instruction: sort-cards
      prompt: Singolare o plurale?
      groups: [Singolare, Plurale]
      options: [le foto, i caffè, il re, la città]
      answer: [il re, la città]
      hint: each-part
      wrongHints:
        { le foto: gender-number, i caffè: gender-number, il re: gender-number, la città: gender-number }
      explanation: Questi nomi non cambiano. «La» e «il» indicano il singolare, «le» e «i» il plurale.
    - id: 210
      type: choice
      instruction: name-verb-tense
      prompt: Il drago «volò» sopra il castello.
      options: [Passato remoto, Futuro semplice, Imperfetto, Presente]
      answer: Passato remoto
      hint: each-part
      wrongHints: { Futuro semplice: verb-form, Imperfetto: verb-form, Presente: verb-form }
      explanation: '«Volò» è il passato remoto di «volare». Il futuro sarebbe «volerà».'
    - id: 211
      type: tapWord
      instruction: tap-feminine-plural
      prompt: La pittrice lava i pennelli e le mani.
      options: [La, pittrice, lava, i, pennelli, e, le, mani]
      answer: mani
      hint: each-part
      wrongHints:
        { pittrice: gender-number, lava: noun-or-verb, pennelli: gender-number, le: with-or-instead }
      explanation: "«Mani» ha l'articolo «le»: è un nome femminile plurale."
    - id: 212
      type: choice
      instruction: name-verb-person
      prompt: Stasera «ceneremo» sul terrazzo.
      options: [Prima singolare, Prima plurale, Terza plurale]
      answer: Prima plurale
      hint: each-part
      wrongHints: { Prima singolare: verb-form, Terza plurale: verb-form }
      explanation: 'Si dice «noi ceneremo»: è la prima persona plurale.'
  3:
    - id: 301
      type: choice
      instruction: choose-analysis
      prompt: Le «giraffe» mangiano le foglie.
      options:
        [
          'Nome comune di animale, femminile, plurale',
          'Nome comune di animale, maschile, plurale',
          'Nome comune di animale, femminile, singolare',
        ]
      answer: Nome comune di animale, femminile, plurale
      hint: each-part
      wrongHints:
        {
          'Nome comune di animale, maschile, plurale': gender-number,
          'Nome comune di animale, femminile, singolare': gender-number,
        }
      explanation: "«Giraffe» indica animali qualsiasi e ha l'articolo «le»: comune, femminile, plurale."
    - id: 302
      type: choice
      instruction: choose-analysis
      prompt: Il nonno «leggeva» il giornale.
      options:
        [
          'Verbo, indicativo presente, terza singolare',
          'Verbo, indicativo imperfetto, terza singolare',
          'Verbo, indicativo imperfetto, prima singolare',
        ]
      answer: Verbo, indicativo imperfetto, terza singolare
      hint: each-part
      wrongHints:
        {
          'Verbo, indicativo presente, terza singolare': verb-form,
          'Verbo, indicativo imperfetto, prima singolare': verb-form,
        }
      explanation: "«Leggeva» è l'indicativo imperfetto di «leggere», alla terza persona singolare."
    - id: 303
      type: trueFalse
      instruction: true-false
      prompt: In «lo zaino», «lo» è un articolo determinativo maschile singolare.
      answer: Vero
      hint: each-part
      explanation: '«Lo» accompagna «zaino» e indica uno zaino preciso: è maschile singolare.'
    - id: 304
      type: choice
      instruction: choose-analysis
      prompt: Ho due sciarpe «verdi».
      options:
        [
          'Aggettivo qualificativo, maschile, plurale',
          'Nome comune di cosa, femminile, plurale',
          'Aggettivo qualificativo, femminile, plurale',
        ]
      answer: Aggettivo qualificativo, femminile, plurale
      hint: each-part
      wrongHints:
        {
          'Aggettivo qualificativo, maschile, plurale': gender-number,
          'Nome comune di cosa, femminile, plurale': noun-or-verb,
        }
      explanation: '«Verdi» descrive le sciarpe e si accorda con loro: è femminile plurale.'
    - id: 305
      type: choice
      instruction: choose-analysis
      prompt: La tua bici è rossa, la «mia» è blu.
      options:
        [
          'Aggettivo possessivo, femminile, singolare',
          'Pronome possessivo, femminile, singolare',
          'Pronome possessivo, femminile, plurale',
        ]
      answer: Pronome possessivo, femminile, singolare
      hint: each-part
      wrongHints:
        {
          'Aggettivo possessivo, femminile, singolare': with-or-instead,
          'Pronome possessivo, femminile, plurale': gender-number,
        }
      explanation: '«Mia» sta al posto di «bici» e dice di chi è: è un pronome possessivo.'
    - id: 306
      type: sort
      instruction: sort-cards
      prompt: Aggettivo o pronome dimostrativo?
      groups: [Aggettivo, Pronome]
      options: [questo quaderno, quelle nuvole, voglio quella, prendo questo]
      answer: [questo quaderno, quelle nuvole]
      hint: word-job
      wrongHints:
        {
          questo quaderno: with-or-instead,
          quelle nuvole: with-or-instead,
          voglio quella: with-or-instead,
          prendo questo: with-or-instead,
        }
      explanation: Con «quaderno» e «nuvole» sono aggettivi. Da soli, dopo il verbo, sono pronomi.
    - id: 307
      type: choice
      instruction: choose-analysis
      prompt: In estate «visiterete» Torino.
      options:
        [
          'Verbo, indicativo futuro, seconda plurale',
          'Verbo, indicativo presente, seconda plurale',
          'Verbo, indicativo futuro, terza plurale',
        ]
      answer: Verbo, indicativo futuro, seconda plurale
      hint: each-part
      wrongHints:
        {
          'Verbo, indicativo presente, seconda plurale': verb-form,
          'Verbo, indicativo futuro, terza plurale': verb-form,
        }
      explanation: "«Voi visiterete» è l'indicativo futuro semplice, alla seconda persona plurale."
    - id: 308
      type: trueFalse
      instruction: true-false
      prompt: In «Io le saluto», «le» è un articolo femminile plurale.
      answer: Falso
      hint: with-or-instead
      explanation: '«Le» sta davanti al verbo, al posto di un nome: è un pronome personale.'
    - id: 309
      type: choice
      instruction: choose-analysis
      prompt: '«Quei» ragazzi giocano a pallavolo.'
      options:
        [
          'Pronome dimostrativo, maschile, plurale',
          'Aggettivo dimostrativo, maschile, singolare',
          'Aggettivo dimostrativo, maschile, plurale',
        ]
      answer: Aggettivo dimostrativo, maschile, plurale
      hint: each-part
      wrongHints:
        {
          'Pronome dimostrativo, maschile, plurale': with-or-instead,
          'Aggettivo dimostrativo, maschile, singolare': gender-number,
        }
      explanation: '«Quei» accompagna «ragazzi»: è un aggettivo dimostrativo maschile plurale.'
    - id: 310
      type: choice
      instruction: choose-analysis
      prompt: Io «berrei» volentieri una cioccolata.
      options:
        [
          'Verbo, indicativo futuro, prima singolare',
          'Verbo, condizionale presente, prima singolare',
          'Verbo, condizionale presente, terza singolare',
        ]
      answer: Verbo, condizionale presente, prima singolare
      hint: each-part
      wrongHints:
        {
          'Verbo, indicativo futuro, prima singolare': verb-form,
          'Verbo, condizionale presente, terza singolare': verb-form,
        }
      explanation: '«Io berrei» è il condizionale presente di «bere», alla prima persona singolare.'
    - id: 311
      type: trueFalse
      instruction: true-false
      prompt: In «Il gregge bruca», «gregge» è un nome collettivo maschile singolare.
      answer: Vero
      hint: each-part
      explanation: "«Gregge» indica un gruppo di pecore e ha l'articolo «il»: è maschile singolare."
    - id: 312
      type: choice
      instruction: choose-analysis
      prompt: Il «gioco» dura dieci minuti.
      options:
        [
          'Verbo, indicativo presente, prima singolare',
          'Nome comune di cosa, maschile, singolare',
          'Nome comune di cosa, maschile, plurale',
        ]
      answer: Nome comune di cosa, maschile, singolare
      hint: each-part
      wrongHints:
        {
          'Verbo, indicativo presente, prima singolare': noun-or-verb,
          'Nome comune di cosa, maschile, plurale': gender-number,
        }
      explanation: "Qui «gioco» ha l'articolo «il»: è un nome maschile singolare."
