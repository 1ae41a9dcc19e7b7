title: L'analisi grammaticale
order: 13
picture: magnifying-glass-tilted-left
restsOn: [g4-adjectives-pronouns, g4-tenses]
rule: L'analisi grammaticale studia una parola alla volta. Prima dici che parte del discorso è. Poi, se la parola può cambiare, aggiungi genere e numero oppure, per i verbi, modo, tempo e persona.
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
  noun-or-verb: Un nome può avere l'articolo. Un verbo cambia con la persona e con il tempo.
  adjective-or-adverb: L'aggettivo si accorda con un nome. L'avverbio dice come, dove, quando o quanto.
  with-or-instead: Articoli e aggettivi accompagnano un nome. Il pronome sta al posto del nome.
  small-words: La preposizione apre un complemento. La congiunzione può unire due frasi.
  gender-number: "Guarda l'articolo e le parole vicine: maschile o femminile? Singolare o plurale?"
  verb-form: Guarda come finisce il verbo. Chi fa l'azione? Quando?
  read-article: "Guarda l'articolo davanti al nome: ti dice il genere e il numero."
  who-and-when: Metti «io», «tu», «lui», «noi», «voi» o «loro» davanti al verbo. Quale va bene?
  noun-kind: 'Controlla un pezzo alla volta: indica una cosa sola o un gruppo? Che articolo ha?'
  certain-or-not: 'Guarda il modo: il fatto accadrà di sicuro, oppure è solo un desiderio?'
  is-article: 'Questa parola è un articolo: sta davanti a un nome. Guarda le altre parole.'
  persons: '«Io» e «noi» sono la prima persona, «tu» e «voi» la seconda, «lui» e «loro» la terza.'
  agrees: "L'aggettivo ha il genere del suo nome. Quale articolo metti davanti a quel nome?"
  prepositions: "Ripeti le preposizioni: di, a, da, in, con, su, per, tra, fra. C'è questa parola?"
  articles: "Ripeti gli articoli: il, lo, la, i, gli, le, un, uno, una. C'è questa parola?"
  not-noun: Questa parola non è un nome. Cerca prima i nomi, poi guarda i loro articoli.
  not-verb: Questa parola non è un verbo. Cerca prima le parole che dicono un'azione.
  happened: 'Pensa a questa azione: è già successa o deve ancora succedere?'
  auxiliary: Nel trapassato prossimo l'ausiliare è all'imperfetto, come «aveva». Qui è così?
  one-or-many: 'Guarda il nome che viene dopo: indica una persona sola o tante?'
  find-adjective: Trova prima i nomi. Poi cerca la parola che ne descrive uno.
  is-noun: Questa parola è un nome. Guarda le altre parole.
  is-verb: "Questa parola è un verbo: dice un'azione. Guarda le altre parole."
  is-adverb: 'Questa parola è un avverbio: dice quando. Guarda le altre parole.'
  is-preposition: 'Questa parola è una preposizione: apre un complemento. Guarda le altre parole.'
  adjective-test: Un aggettivo dice com'è qualcuno o qualcosa. Questa parola lo dice?
  adverb-test: Un avverbio dice come, dove o quando. Questa parola lo dice?
  verb-test: Un verbo si può coniugare con «io», «tu», «noi». Puoi farlo con questa parola?
  like-amare: Coniuga «amare» in ognuno di questi tempi. Quale forma somiglia al verbo della frase?
  one-word: Al presente il verbo è una parola sola. Quante parole ci sono tra le virgolette?
  find-future: Trova i verbi. Quale dice un'azione che deve ancora succedere?
  article-number: "Guarda l'articolo di ogni carta: si usa per uno solo o per tanti?"
  mood-person: Il verbo dice un fatto sicuro o un desiderio? E chi fa l'azione?
  article-check: La parola accompagna il nome di una cosa precisa? Controlla anche genere e numero.
  thing-or-quality: La parola indica una cosa o dice com'è? Per il genere, guarda la parola precedente.
  with-noun-number: La parola accompagna un nome o sta al suo posto? È singolare o plurale?
  word-before: 'Guarda la parola che viene prima: è un articolo? È singolare o plurale?'
  which-gender: "Guarda l'articolo davanti a questa parola: è maschile o femminile?"
  which-number: "Guarda l'articolo davanti a questa parola: è singolare o plurale?"
  pronoun-test: 'Un pronome sta al posto di un nome. Questa parola sostituisce un nome?'
lessons:
  1:
    schema:
      - picture: label
        term: Nome, articolo, aggettivo
        test: "Il nome nomina. L'articolo lo precede. L'aggettivo: com'è?"
        example: <il:articolo> <lupo:nome> <grigio:aggettivo>
      - picture: running-shoe
        term: Verbo e avverbio
        test: Il verbo è l'azione. L'avverbio dice come, dove o quando.
        example: <corre:verbo> <bene:avverbio>, <parte:verbo> <adesso:avverbio>
      - sign: pronome
        term: Pronome
        test: Sta al posto di un nome. Puoi rimettere il nome?
        example: Vedo il lupo e <lo:pronome> seguo.
      - picture: link
        term: Preposizione e congiunzione
        test: 'La prima apre un complemento. La seconda unisce: e, ma, se.'
        example: Gioco <in:preposizione> casa <se:congiunzione> nevica.
    steps:
      - lapis: Che cos'è «sveglia»? Dipende dal suo lavoro nella frase.
        show: <sveglia>
        picture: alarm-clock
        silent: yes
      - lapis: "Qui ha l'articolo e nomina una cosa: è un nome."
        show: <La:articolo> <sveglia:nome> suona.
        picture: alarm-clock
      - lapis: 'Qui dice che cosa fa il papà: è un verbo.'
        show: Il papà <sveglia:verbo> Pia.
        picture: alarm-clock
    practice:
      lapis: "Ora prova tu. Qui «sveglia» dice com'è Pia: tocca «Aggettivo»."
      type: choice
      prompt: Pia è già «sveglia».
      look: [sveglia]
      options: [Nome, Verbo, Aggettivo]
      answer: Aggettivo
      explanation: "Qui «sveglia» dice com'è Pia: è un aggettivo."
      signs: { sveglia: aggettivo }
  2:
    schema:
      - sign: articolo
        term: Maschile o femminile
        test: Il, lo, i, gli sono maschili. La, le sono femminili.
        example: <il:articolo> poeta, <la:articolo> radio
      - sign: nome
        term: Singolare o plurale
        test: "Uno o tanti? Guarda l'articolo: il nome può non cambiare."
        example: <la:articolo> moto, <le:articolo> moto
      - picture: busts-in-silhouette
        term: Prima, seconda, terza persona
        test: 'Io, tu, lui: singolare. Noi, voi, loro: plurale.'
        example: '<noi> cantiamo: prima plurale'
      - sign: verbo
        term: Il tempo del verbo
        test: 'Guarda la fine. «Ha» e un participio: passato prossimo.'
        example: 'am<ava>: imperfetto; am<ò>: passato remoto; am<erà>: futuro'
    steps:
      - lapis: «Radio» finisce in O e sembra maschile. Ma la fine non basta.
        show: radi<o>
        picture: radio
        silent: yes
      - lapis: "Guardo l'articolo: «la» è femminile."
        show: Accendo <la:articolo> radio.
        picture: radio
      - lapis: '«La» dice anche che è una sola: «radio» è femminile singolare.'
        show: 'Accendo la <radio:nome>.

          femminile, singolare'
        picture: radio
        silent: yes
    practice:
      lapis: 'Ora prova tu. Puoi dire «loro ballano»: tocca «Terza plurale».'
      type: choice
      prompt: "Gli amici «ballano».\nChe persona è?"
      look: [ballano]
      options: [Prima plurale, Terza plurale, Terza singolare]
      answer: Terza plurale
      explanation: 'Si dice «loro ballano»: è la terza persona plurale.'
      signs: { ballano: verbo }
  3:
    schema:
      - sign: nome
        term: Nome comune o collettivo
        test: Indica uno qualsiasi? È comune. Un gruppo? È collettivo.
        example: 'le <zebre:nome>: comune di animale, femminile, plurale'
      - sign: aggettivo
        term: Articolo e aggettivo
        test: Il, lo, la sono determinativi. Il qualificativo dice com'è.
        example: '<le:articolo> zebre <agili:aggettivo>: femminile, plurale, come il nome'
      - sign: pronome
        term: Aggettivo o pronome
        test: Mio e tuo sono possessivi. Questo e quel sono dimostrativi.
        example: '<questa:aggettivo> tenda: aggettivo; la <tua:pronome>, senza nome: pronome'
      - sign: verbo
        term: 'Verbo: modo, tempo, persona'
        test: È un fatto certo? Indicativo. È come «amerei»? Condizionale.
        example: '<corro:verbo>: indicativo presente, prima singolare'
    steps:
      - lapis: 'Un pezzo alla volta. «Nostre» accompagna un nome: è un aggettivo.'
        show: le <nostre:aggettivo> <tende:nome>
        picture: tent
      - lapis: 'Dice di chi sono le tende: è possessivo.'
        show: 'le <nostre:aggettivo> tende

          aggettivo <possessivo>'
        picture: tent
        silent: yes
      - lapis: 'Genere e numero sono quelli di «le tende»: femminile, plurale.'
        show: 'le <nostre:aggettivo> tende

          aggettivo possessivo,

          <femminile, plurale>'
        picture: tent
        silent: yes
    practice:
      lapis: 'Ora prova tu. «Dormivo» va con «io» ed è un imperfetto: tocca questa analisi.'
      type: choice
      prompt: Io «dormivo» in tenda.
      look: [dormivo]
      options:
        ['Verbo, indicativo presente, prima singolare', 'Verbo, indicativo imperfetto, prima singolare']
      answer: Verbo, indicativo imperfetto, prima singolare
      explanation: «Io dormivo» è l'indicativo imperfetto di «dormire», alla prima persona singolare.
      signs: { dormivo: verbo }
levels:
  1:
    - id: 101
      type: choice
      instruction: name-class
      prompt: Il «faro» illumina il porto.
      look: [faro]
      options: [Nome, Verbo, Aggettivo]
      answer: Nome
      hint: noun-or-verb
      wrongHints: { Aggettivo: adjective-test }
      clue: Davanti a «faro» c'è «il». È una cosa o un'azione?
      clueMarks: [Il]
      explanation: "«Faro» indica una cosa e ha l'articolo «il»: è un nome."
      signs: { faro: nome }
    - id: 102
      type: tapWord
      instruction: tap-the-adjective
      picture: fox
      prompt: Una volpe curiosa annusa il cespuglio.
      say: Una volpe curiosa annusa il cespuglio.
      options: [Una, volpe, curiosa, annusa, il, cespuglio]
      answer: curiosa
      hint: find-adjective
      wrongHints: { Una: is-article, volpe: is-noun, annusa: is-verb, il: is-article, cespuglio: is-noun }
      clue: Quale parola dice com'è la volpe?
      clueMarks: [volpe]
      explanation: "«Curiosa» dice com'è la volpe: è un aggettivo."
      signs: { curiosa: aggettivo, volpe: nome }
    - id: 103
      type: choice
      instruction: name-class
      picture: books
      prompt: Omar «porta» i libri in classe.
      say: Omar «porta» i libri in classe.
      look: [porta]
      options: [Nome, Verbo, Avverbio]
      answer: Verbo
      hint: noun-or-verb
      wrongHints: { Avverbio: adverb-test }
      clue: Qui «porta» è una cosa o è quello che fa Omar?
      clueMarks: [Omar]
      explanation: 'Qui «porta» dice che cosa fa Omar: è il verbo «portare».'
      signs: { porta: verbo }
    - id: 104
      type: tapWord
      instruction: tap-the-adverb
      picture: turtle
      prompt: La piccola tartaruga cammina lentamente.
      say: La piccola tartaruga cammina lentamente.
      options: [La, piccola, tartaruga, cammina, lentamente]
      answer: lentamente
      hint: adjective-or-adverb
      wrongHints: { La: is-article, tartaruga: is-noun, cammina: is-verb }
      clue: In che modo cammina la tartaruga?
      clueMarks: [cammina]
      explanation: '«Lentamente» dice come cammina la tartaruga: è un avverbio.'
      signs: { lentamente: avverbio, cammina: verbo }
    - id: 105
      type: choice
      instruction: name-class
      prompt: Vado al mercato «con» la nonna.
      look: [con]
      options: [Congiunzione, Articolo, Preposizione]
      answer: Preposizione
      hint: small-words
      wrongHints: { Articolo: articles }
      clue: '«Con la nonna» è una frase con il suo verbo, o un complemento?'
      clueMarks: [la nonna]
      explanation: '«Con» apre il complemento «con la nonna»: è una preposizione.'
      signs: { con: preposizione }
    - id: 106
      type: tapWord
      instruction: tap-the-pronoun
      picture: beach-with-umbrella
      prompt: Domani noi puliamo la spiaggia.
      say: Domani noi puliamo la spiaggia.
      options: [Domani, noi, puliamo, la, spiaggia]
      answer: noi
      hint: with-or-instead
      wrongHints: { Domani: is-adverb, puliamo: is-verb, la: is-article, spiaggia: is-noun }
      clue: Chi pulisce? Quale parola sta al posto dei nomi?
      clueMarks: [puliamo]
      explanation: '«Noi» sta al posto dei nomi di chi pulisce: è un pronome.'
      signs: { noi: pronome }
    - id: 107
      type: choice
      instruction: name-class
      picture: tangerine
      prompt: Chiara sbuccia «un» mandarino.
      say: Chiara sbuccia «un» mandarino.
      look: [un]
      options: [Articolo, Pronome, Preposizione]
      answer: Articolo
      hint: with-or-instead
      wrongHints: { Preposizione: prepositions }
      clue: «Un» accompagna «mandarino» o sta al suo posto?
      clueMarks: [mandarino]
      explanation: '«Un» accompagna il nome «mandarino»: è un articolo indeterminativo.'
      signs: { un: articolo, mandarino: nome }
    - id: 108
      type: tapWord
      instruction: tap-the-conjunction
      prompt: Esco con Ada, ma torno presto.
      options: [Esco, con, Ada, ma, torno, presto]
      answer: ma
      hint: small-words
      wrongHints: { con: is-preposition, presto: is-adverb, Esco: is-verb, torno: is-verb, Ada: is-noun }
      clue: 'Le frasi sono due: esco, torno. Quale parola le unisce?'
      clueMarks: [Esco, torno]
      explanation: '«Ma» unisce le due frasi: è una congiunzione.'
      signs: { ma: congiunzione }
    - id: 109
      type: choice
      instruction: name-class
      prompt: Gli zii arrivano «oggi».
      look: [oggi]
      options: [Aggettivo, Avverbio, Verbo]
      answer: Avverbio
      hint: adjective-or-adverb
      wrongHints: { Verbo: verb-test }
      clue: «Oggi» dice come sono gli zii o quando arrivano?
      clueMarks: [arrivano]
      explanation: '«Oggi» dice quando arrivano gli zii: è un avverbio di tempo.'
      signs: { oggi: avverbio }
    - id: 110
      type: tapWord
      instruction: tap-the-verb
      prompt: La corsa comincia alle dieci.
      options: [La, corsa, comincia, alle, dieci]
      answer: comincia
      hint: noun-or-verb
      wrongHints: { corsa: is-noun, alle: is-preposition, La: is-article }
      clue: Metti la frase al futuro. Quale parola cambia?
      explanation: "«Comincia» può diventare «comincerà»: è il verbo. «Corsa» ha l'articolo ed è un nome."
      signs: { corsa: nome, comincia: verbo }
    - id: 111
      type: choice
      instruction: name-class
      prompt: Prendo la mela e «la» lavo.
      look: [«<la>»]
      options: [Articolo, Pronome, Preposizione]
      answer: Pronome
      hint: with-or-instead
      wrongHints: { Preposizione: prepositions }
      clue: Lavo che cosa? Dopo questo «la» c'è un nome?
      clueMarks: [mela, lavo]
      explanation: 'Davanti a «lavo», «la» sta al posto di «mela»: è un pronome.'
      signs: { <la> mela: articolo, «<la>»: pronome }
    - id: 112
      type: choice
      instruction: name-class
      prompt: Metto gli stivali «perché» piove.
      look: [perché]
      options: [Preposizione, Pronome, Congiunzione]
      answer: Congiunzione
      hint: small-words
      wrongHints: { Preposizione: prepositions, Pronome: pronoun-test }
      clue: «Metto gli stivali». «Piove». Che cosa fa «perché»?
      clueMarks: [Metto, piove]
      explanation: '«Perché» unisce due frasi e spiega il motivo: è una congiunzione.'
      signs: { perché: congiunzione }
  2:
    - id: 201
      type: choice
      instruction: name-gender-number
      prompt: Le «chiavi» sono nella borsa.
      look: [chiavi]
      options: [Maschile plurale, Femminile plurale, Femminile singolare]
      answer: Femminile plurale
      hint: read-article
      wrongHints: { Maschile plurale: which-gender, Femminile singolare: which-number }
      clue: «Le chiavi» è come «le mele», «la mela» o «i libri»?
      clueMarks: [Le]
      explanation: L'articolo «le» mostra che «chiavi» è femminile plurale.
      signs: { Le: articolo, chiavi: nome }
    - id: 202
      type: choice
      instruction: name-verb-tense
      prompt: Da piccola Rita «abitava» a Bari.
      look: [abitava]
      options: [Presente, Imperfetto, Passato remoto]
      answer: Imperfetto
      hint: like-amare
      clue: «Abitava» finisce come «ama», «amava» o «amò»?
      clueMarks: [abit<ava>]
      explanation: "«Abitava» finisce in «-ava»: è l'imperfetto di «abitare»."
      signs: { abitava: verbo }
    - id: 203
      type: tapWord
      instruction: tap-feminine-plural
      picture: ship
      prompt: I bambini guardano le navi dal ponte.
      say: I bambini guardano le navi dal ponte.
      options: [I, bambini, guardano, le, navi, dal, ponte]
      answer: navi
      hint: read-article
      wrongHints:
        {
          bambini: which-gender,
          guardano: noun-or-verb,
          le: is-article,
          ponte: gender-number,
          I: is-article,
          dal: not-noun,
        }
      clue: '«I bambini», «le navi», «il ponte»: quale somiglia a «le case»?'
      clueMarks: [I, le, dal]
      explanation: "«Navi» ha l'articolo «le»: è un nome femminile plurale."
      signs: { le: articolo, navi: nome }
    - id: 204
      type: choice
      instruction: name-gender-number
      prompt: Ho risolto il «problema» di geometria.
      look: [problema]
      options: [Maschile singolare, Femminile singolare, Maschile plurale]
      answer: Maschile singolare
      hint: read-article
      wrongHints: { Femminile singolare: which-gender, Maschile plurale: which-number }
      clue: Non fidarti della A finale. Che cosa ti dice «il»?
      clueMarks: [il]
      explanation: "«Problema» finisce in «-a», ma ha l'articolo «il»: è maschile singolare."
      signs: { il: articolo, problema: nome }
    - id: 205
      type: choice
      instruction: name-verb-person
      prompt: Perché «ridete» così tanto?
      look: [ridete]
      options: [Seconda singolare, Terza plurale, Seconda plurale]
      answer: Seconda plurale
      hint: who-and-when
      wrongHints: { Terza plurale: persons }
      clue: 'Tu ridete, voi ridete, loro ridete: quale va bene?'
      clueMarks: [rid<ete>]
      explanation: 'Si dice «voi ridete»: è la seconda persona plurale.'
      signs: { ridete: verbo }
    - id: 206
      type: tapWord
      instruction: tap-future-verb
      prompt: Ti dirò perché Ada cambiò scuola.
      options:
        - Ti
        - dirò
        - perché
        - Ada
        - cambiò
        - scuola
      answer: dirò
      hint: find-future
      wrongHints: { scuola: noun-or-verb, cambiò: happened, Ti: not-verb, perché: not-verb, Ada: not-verb }
      clue: I verbi sono due. Quale finisce come «amerò»?
      clueMarks:
        - dirò
        - cambiò
      explanation: '«Dirò» finisce in «-rò»: è il futuro di «dire». «Cambiò» è un passato remoto.'
      signs:
        dirò: verbo
    - id: 207
      type: choice
      instruction: name-gender-number
      prompt: Alza la «mano» per parlare.
      look: [mano]
      options: [Maschile singolare, Femminile plurale, Femminile singolare]
      answer: Femminile singolare
      hint: read-article
      wrongHints: { Maschile singolare: which-gender, Femminile plurale: which-number }
      clue: Non fidarti della O finale. Che cosa ti dice «la»?
      clueMarks: [la]
      explanation: "«Mano» finisce in «-o», ma ha l'articolo «la»: è femminile singolare."
      signs: { la: articolo, mano: nome }
    - id: 208
      type: choice
      instruction: name-verb-tense
      picture: trophy
      prompt: I miei amici «hanno vinto» il torneo.
      say: I miei amici «hanno vinto» il torneo.
      look: [hanno vinto]
      options: [Presente, Passato prossimo, Trapassato prossimo]
      answer: Passato prossimo
      hint: like-amare
      wrongHints: { Trapassato prossimo: auxiliary, Presente: one-word }
      clue: «Hanno vinto» è come «amano», «hanno amato» o «avevano amato»?
      clueMarks: [hanno]
      explanation: '«Hanno» al presente più il participio «vinto» forma il passato prossimo.'
      signs: { hanno vinto: verbo }
    - id: 209
      type: sort
      instruction: sort-cards
      prompt: Singolare o plurale?
      groups: [Singolare, Plurale]
      options: [le foto, i caffè, il re, la città]
      answer: [il re, la città]
      hint: article-number
      clue: «Foto» non cambia. Con «le» è una o sono tante?
      clueMarks: [le, il]
      explanation: Questi nomi non cambiano. «La» e «il» indicano il singolare, «le» e «i» il plurale.
      signs: { le: articolo, il: articolo }
    - id: 210
      type: choice
      instruction: name-verb-tense
      picture: dragon
      prompt: Il drago «volò» sopra il castello.
      say: Il drago «volò» sopra il castello.
      look: [volò]
      options: [Passato remoto, Futuro semplice, Imperfetto, Presente]
      answer: Passato remoto
      hint: like-amare
      wrongHints: { Futuro semplice: happened }
      clue: «Volò» finisce come «ama», «amava», «amò» o «amerà»?
      clueMarks: [vol<ò>]
      explanation: '«Volò» finisce come «amò»: è il passato remoto. Il futuro sarebbe «volerà».'
      signs: { volò: verbo }
    - id: 211
      type: tapWord
      instruction: tap-feminine-plural
      prompt: La pittrice lava i pennelli e le mani.
      options: [La, pittrice, lava, i, pennelli, e, le, mani]
      answer: mani
      hint: read-article
      wrongHints:
        {
          pittrice: which-number,
          lava: noun-or-verb,
          pennelli: which-gender,
          le: is-article,
          La: is-article,
          i: is-article,
          e: not-noun,
        }
      clue: «La pittrice» è una sola. «I pennelli» è femminile? E «le mani»?
      clueMarks: [La, i, le]
      explanation: "«Mani» ha l'articolo «le»: è un nome femminile plurale."
      signs: { le: articolo, mani: nome }
    - id: 212
      type: choice
      instruction: name-verb-person
      prompt: Stasera «ceneremo» sul terrazzo.
      look: [ceneremo]
      options: [Prima singolare, Prima plurale, Terza plurale]
      answer: Prima plurale
      hint: who-and-when
      wrongHints: { Terza plurale: persons }
      clue: 'Io ceneremo, noi ceneremo, loro ceneremo: quale va bene?'
      clueMarks: [cene<remo>]
      explanation: 'Si dice «noi ceneremo»: è la prima persona plurale.'
      signs: { ceneremo: verbo }
  3:
    - id: 301
      type: choice
      instruction: choose-analysis
      prompt: Le «giraffe» mangiano le foglie.
      look: [giraffe]
      options:
        [
          'Nome comune di animale, femminile, plurale',
          'Nome comune di animale, maschile, plurale',
          'Nome comune di animale, femminile, singolare',
        ]
      answer: Nome comune di animale, femminile, plurale
      hint: read-article
      wrongHints:
        {
          'Nome comune di animale, maschile, plurale': which-gender,
          'Nome comune di animale, femminile, singolare': which-number,
        }
      clue: "Davanti c'è «le»: maschile o femminile? Una o tante?"
      clueMarks: [Le]
      explanation: "«Giraffe» indica animali qualsiasi e ha l'articolo «le»: comune, femminile, plurale."
      signs: { giraffe: nome }
    - id: 302
      type: choice
      instruction: choose-analysis
      prompt: Il nonno «leggeva» il giornale.
      look: [leggeva]
      options:
        [
          'Verbo, indicativo presente, terza singolare',
          'Verbo, indicativo imperfetto, terza singolare',
          'Verbo, indicativo imperfetto, prima singolare',
        ]
      answer: Verbo, indicativo imperfetto, terza singolare
      hint: verb-form
      wrongHints:
        {
          'Verbo, indicativo presente, terza singolare': like-amare,
          'Verbo, indicativo imperfetto, prima singolare': who-and-when,
        }
      clue: 'Chi legge è il nonno: io o lui? Adesso o nel passato?'
      clueMarks: [Il nonno, legg<eva>]
      explanation: "«Leggeva» finisce in «-eva»: è l'imperfetto. Il nonno è «lui»: terza singolare."
      signs: { leggeva: verbo }
    - id: 303
      type: trueFalse
      instruction: true-false
      prompt: In «lo zaino», «lo» è un articolo determinativo maschile singolare.
      look: [lo]
      answer: Vero
      hint: article-check
      clue: «Lo zaino» è come «il libro». Che cos'è «il»?
      clueMarks: [zaino]
      explanation: '«Lo» indica uno zaino preciso: è determinativo. È maschile singolare, come «zaino».'
      signs: { lo: articolo, zaino: nome }
    - id: 304
      type: choice
      instruction: choose-analysis
      prompt: Ho due sciarpe «verdi».
      look: [verdi]
      options:
        [
          'Aggettivo qualificativo, maschile, plurale',
          'Nome comune di cosa, femminile, plurale',
          'Aggettivo qualificativo, femminile, plurale',
        ]
      answer: Aggettivo qualificativo, femminile, plurale
      hint: thing-or-quality
      wrongHints:
        {
          'Aggettivo qualificativo, maschile, plurale': agrees,
          'Nome comune di cosa, femminile, plurale': adjective-test,
        }
      clue: «Verdi» descrive le sciarpe. Che genere ha «sciarpe»?
      clueMarks: [sciarpe]
      explanation: '«Verdi» descrive le sciarpe e si accorda con loro: è femminile plurale.'
      signs: { sciarpe: nome, verdi: aggettivo }
    - id: 305
      type: choice
      instruction: choose-analysis
      prompt: La tua bici è rossa, la «mia» è blu.
      look: [mia]
      options:
        [
          'Aggettivo possessivo, femminile, singolare',
          'Pronome possessivo, femminile, singolare',
          'Pronome possessivo, femminile, plurale',
        ]
      answer: Pronome possessivo, femminile, singolare
      hint: with-noun-number
      wrongHints:
        {
          'Aggettivo possessivo, femminile, singolare': with-or-instead,
          'Pronome possessivo, femminile, plurale': which-number,
        }
      clue: Dopo «mia» c'è un nome? Si parla di una bici o di tante?
      clueMarks: [bici]
      explanation: '«Mia» sta al posto di «bici» e dice di chi è: è un pronome possessivo.'
      signs: { tua: aggettivo, mia: pronome }
    - id: 306
      type: sort
      instruction: sort-cards
      prompt: Aggettivo o pronome dimostrativo?
      groups: [Aggettivo, Pronome]
      options: [questo quaderno, quelle nuvole, voglio quella, prendo questo]
      answer: [questo quaderno, quelle nuvole]
      hint: with-or-instead
      clue: Dopo «quelle» c'è un nome? E dopo «quella»?
      clueMarks: [quelle, quella]
      explanation: Con «quaderno» e «nuvole» sono aggettivi. Da soli, dopo il verbo, sono pronomi.
      signs: { quelle: aggettivo, quella: pronome }
    - id: 307
      type: choice
      instruction: choose-analysis
      prompt: In estate «visiterete» Torino.
      look: [visiterete]
      options:
        [
          'Verbo, indicativo futuro, seconda plurale',
          'Verbo, indicativo presente, seconda plurale',
          'Verbo, indicativo futuro, terza plurale',
        ]
      answer: Verbo, indicativo futuro, seconda plurale
      hint: verb-form
      wrongHints:
        {
          'Verbo, indicativo presente, seconda plurale': like-amare,
          'Verbo, indicativo futuro, terza plurale': who-and-when,
        }
      clue: «Visiterete» va con «voi» o con «loro»? Succede adesso?
      clueMarks: [visite<rete>]
      explanation: '«Visiterete» finisce in «-erete»: è il futuro. Va con «voi»: seconda persona plurale.'
      signs: { visiterete: verbo }
    - id: 308
      type: trueFalse
      instruction: true-false
      prompt: In «Io le saluto», «le» è un articolo femminile plurale.
      look: [le]
      answer: Falso
      hint: with-or-instead
      clue: Dopo «le» c'è «saluto». Qui è un nome o un verbo?
      clueMarks: [saluto]
      explanation: '«Le» sta davanti al verbo, al posto di un nome: è un pronome personale.'
      signs: { le: pronome, saluto: verbo }
    - id: 309
      type: choice
      instruction: choose-analysis
      prompt: '«Quei» ragazzi giocano a pallavolo.'
      look: [Quei]
      options:
        [
          'Pronome dimostrativo, maschile, plurale',
          'Aggettivo dimostrativo, maschile, singolare',
          'Aggettivo dimostrativo, maschile, plurale',
        ]
      answer: Aggettivo dimostrativo, maschile, plurale
      hint: with-noun-number
      wrongHints:
        {
          'Pronome dimostrativo, maschile, plurale': with-or-instead,
          'Aggettivo dimostrativo, maschile, singolare': one-or-many,
        }
      clue: Dico «quel ragazzo», «quei ragazzi». «Quei» sta da solo?
      clueMarks: [ragazzi]
      explanation: '«Quei» accompagna «ragazzi»: è un aggettivo dimostrativo maschile plurale.'
      signs: { Quei: aggettivo, ragazzi: nome }
    - id: 310
      type: choice
      instruction: choose-analysis
      prompt: Io «berrei» volentieri una cioccolata.
      look: [berrei]
      options:
        [
          'Verbo, indicativo futuro, prima singolare',
          'Verbo, condizionale presente, prima singolare',
          'Verbo, condizionale presente, terza singolare',
        ]
      answer: Verbo, condizionale presente, prima singolare
      hint: mood-person
      wrongHints:
        {
          'Verbo, indicativo futuro, prima singolare': certain-or-not,
          'Verbo, condizionale presente, terza singolare': who-and-when,
        }
      clue: «Berrei» finisce come «amerò», «amerei» o «amerebbe»?
      clueMarks: [Io, ber<rei>]
      explanation: '«Berrei» finisce come «amerei»: è il condizionale presente. Va con «io»: prima singolare.'
      signs: { berrei: verbo }
    - id: 311
      type: trueFalse
      instruction: true-false
      prompt: In «Il gregge bruca», «gregge» è un nome collettivo maschile singolare.
      look: [gregge]
      answer: Vero
      hint: noun-kind
      clue: «Il gregge» è come «lo sciame». Che nome è «sciame»?
      clueMarks: [Il]
      explanation: "«Gregge» indica un gruppo di pecore e ha l'articolo «il»: è maschile singolare."
      signs: { gregge: nome }
    - id: 312
      type: choice
      instruction: choose-analysis
      prompt: Il «gioco» dura dieci minuti.
      look: [gioco]
      options:
        [
          'Verbo, indicativo presente, prima singolare',
          'Nome comune di cosa, maschile, singolare',
          'Nome comune di cosa, maschile, plurale',
        ]
      answer: Nome comune di cosa, maschile, singolare
      hint: word-before
      wrongHints:
        {
          'Verbo, indicativo presente, prima singolare': noun-or-verb,
          'Nome comune di cosa, maschile, plurale': which-number,
        }
      clue: Davanti a «gioco» c'è «io» o c'è «il»? Uno o tanti?
      clueMarks: [Il]
      explanation: "Qui «gioco» ha l'articolo «il»: è un nome maschile singolare."
      signs: { Il: articolo, gioco: nome }
