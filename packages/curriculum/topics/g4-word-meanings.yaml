title: I significati delle parole
order: 9
picture: open-book
restsOn: [g4-synonyms, g3-conjugation]
rule: 'Una parola generale, come «frutto», comprende tante parole particolari, come «mela». Una parola può avere più significati: la frase ti dice quale. Nel senso figurato nasconde un paragone.'
instructions:
  tap-general: Tocca la parola più generale.
  both: Tocca la parola che completa le due frasi.
  meaning: Tocca il significato che ha in questa frase.
  dictionary: Tocca la forma che trovi sul dizionario.
  figurative: Tocca la frase in senso figurato.
hints:
  kind: 'La mela è un tipo di frutto. «Frutto» è più generale. Fai la stessa prova qui.'
  narrow: Questa parola indica un tipo solo. Cerca quella che comprende tutte le altre.
  wider: Questa parola è generale, ma qui ce n'è una ancora più generale.
  inside: 'La mela è un tipo di frutto, la buccia no. Fai la stessa prova con ogni parola.'
  around: Leggi le parole vicine. Poi metti ogni significato al posto della parola.
  two: Prova la parola nella prima frase, poi nella seconda. Deve andare bene in entrambe.
  base: "Cerca i verbi all'infinito, i nomi al singolare, gli aggettivi al maschile singolare."
  class: "Guarda la frase: qui la parola è un'azione, una cosa o una qualità?"
  real: 'Immagina una foto di ogni frase. In quale non vedi quello che dice la parola?'
  like: "Nella frase c'è un paragone tra due cose. Quale qualità hanno in comune?"
  group: Questa parola indica tante piante insieme. Cerca il nome di una pianta sola.
  examples: 'Una parola generale ne comprende altre. Per quali parole sai fare un elenco?'
  each-sentence: 'Leggi una frase alla volta. Le parole vicine ti dicono di che cosa si parla.'
  verb-or-noun: "Se qui la parola è un'azione, cerca l'infinito. Se è una cosa, cerca il singolare."
  hidden: 'Leggi una frase alla volta. Se nasconde un paragone, il senso è figurato.'
  like-action: 'Il verbo nasconde un paragone. Che cosa si fa davvero con un libro?'
  not-literal: "Qui non è davvero così. Tra le virgolette c'è solo un paragone."
lessons:
  1:
    schema:
      - picture: basket
        term: parola generale
        test: Comprende tanti tipi diversi?
        example: Mela e pera sono tipi di <frutto>.
      - picture: red-apple
        term: parola particolare
        test: Puoi dire che «è un tipo di» qualcosa?
        example: La <mela> è un tipo di frutto.
    steps:
      - lapis: 'Quale parola è più generale? Provo: il frutto è un tipo di mela? No.'
        show: '<frutto>, mela'
        picture: red-apple
        silent: yes
      - lapis: 'Giro le parole: la mela è un tipo di frutto. Sì!'
        show: "La <mela> è\nun tipo di frutto."
        picture: red-apple
        silent: yes
      - lapis: 'Anche la pera lo è. «Frutto» le comprende: è la parola generale.'
        show: "<frutto>\nmela, pera"
        picture: basket
        silent: yes
    practice:
      lapis: 'Ora prova tu. Il flauto e il violino sono tipi di strumento: tocca «strumento».'
      type: choice
      prompt: Quale parola è la più generale?
      options: [strumento, flauto, violino]
      answer: strumento
      explanation: 'Il flauto e il violino sono tipi di strumento: «strumento» è la parola generale.'
  2:
    schema:
      - picture: magnifying-glass-tilted-left
        term: più significati
        test: 'Guarda le parole vicine: dicono quale significato vale.'
        example: La <gru> vola. La <gru> alza i mattoni.
      - sign: verbo
        term: verbo sul dizionario
        test: "È un'azione? Cerca l'infinito: -are, -ere, -ire."
        example: 'dormivo: <dormire:verbo>'
      - sign: nome
        term: nome sul dizionario
        test: È una cosa o un animale? Cerca il singolare.
        example: 'topi: <topo:nome>'
      - sign: aggettivo
        term: aggettivo sul dizionario
        test: Dice com'è? Cerca il maschile singolare.
        example: 'rosse: <rosso:aggettivo>'
    steps:
      - lapis: '«Sale» ha più significati. Vicino a «pasta» è quello da cucina: un nome.'
        show: "Metto il <sale:nome>\nnella <pasta>."
        picture: salt
      - lapis: "Vicino a «scale» è un'azione: vuol dire «va su»."
        show: "Eva <sale:verbo>\nle <scale>."
        picture: ladder
      - lapis: "Qui è un verbo. Sul dizionario lo cerco all'infinito: «salire»."
        show: "Eva sale le scale.\n<salire:verbo>"
        picture: open-book
        silent: yes
    practice:
      lapis: 'Ora prova tu. Questa gru ha le ali e vola: tocca «un uccello».'
      type: choice
      prompt: La «gru» apre le ali e vola.
      look: [gru]
      options: [una macchina, una torre, un uccello]
      answer: un uccello
      explanation: Vicino a «ali» e «vola», «gru» è un uccello.
  3:
    schema:
      - picture: camera
        term: senso letterale
        test: Puoi davvero vedere, toccare o assaggiare quella cosa?
        example: Salgo su una <montagna>.
      - picture: thought-balloon
        term: senso figurato
        test: Quella cosa non c'è per davvero? È un paragone.
        example: Ho una <montagna> di compiti.
      - picture: light-bulb
        term: che cosa vuol dire
        test: "Pensa a com'è la cosa vera: grande, veloce, fredda…"
        example: 'Una montagna è grande: ho <tanti> compiti.'
    steps:
      - lapis: Qui la montagna c'è davvero, posso fotografarla. È il senso letterale.
        show: Vedo una <montagna>.
        picture: mountain
      - lapis: Qui nella foto ci sono solo piatti, nessun monte. È il senso figurato.
        show: "Lavo una <montagna>\ndi piatti."
        picture: fork-and-knife-with-plate x3
      - lapis: 'Una montagna vera è molto grande. Allora vuol dire: tantissimi piatti.'
        show: "Lavo <tantissimi>\npiatti."
        picture: fork-and-knife-with-plate x3
        silent: yes
    practice:
      lapis: 'Ora prova tu. Ugo non è un animale, nuota solo bene: tocca la frase con Ugo.'
      type: choice
      prompt: Dove «pesce» ha un senso figurato?
      look: [pesce]
      options: [Il gatto guarda il pesce., In piscina Ugo è un pesce., Il pesce nuota nella vasca.]
      answer: In piscina Ugo è un pesce.
      explanation: «Ugo è un pesce» vuol dire che nuota benissimo, come un pesce vero.
levels:
  1:
    - id: 101
      type: choice
      instruction: tap-general
      prompt: Quale parola comprende tutte le altre?
      options: [rosa, fiore, tulipano]
      answer: fiore
      hint: kind
      wrongHints: { rosa: narrow, tulipano: narrow }
      clue: La rosa è un tipo di tulipano? O un tipo di fiore?
      explanation: 'La rosa e il tulipano sono tipi di fiore: «fiore» è la parola generale.'
    - id: 102
      type: choice
      instruction: tap-general
      prompt: Quale parola comprende tutte le altre?
      options: [gufo, uccello, merlo]
      answer: uccello
      hint: kind
      wrongHints: { gufo: narrow, merlo: narrow }
      clue: Ogni gufo è un uccello? Ogni uccello è un gufo?
      explanation: 'Il gufo e il merlo sono tipi di uccello: «uccello» è la parola generale.'
    - id: 103
      type: choice
      instruction: tap-general
      prompt: Quale parola comprende tutte le altre?
      options: [tavolo, armadio, mobile]
      answer: mobile
      hint: kind
      wrongHints: { armadio: narrow, tavolo: narrow }
      clue: Ogni tavolo è un mobile? Ogni mobile è un tavolo?
      explanation: "L'armadio e il tavolo sono tipi di mobile: «mobile» è la parola generale."
    - id: 104
      type: choice
      instruction: tap-general
      prompt: Quale parola comprende tutte le altre?
      options: [sport, nuoto, tennis]
      answer: sport
      hint: kind
      wrongHints: { nuoto: narrow, tennis: narrow }
      clue: Il nuoto è un tipo di tennis? O un tipo di sport?
      explanation: 'Il nuoto e il tennis sono tipi di sport: «sport» è la parola generale.'
    - id: 105
      type: choice
      instruction: tap-general
      prompt: Quale parola comprende tutte le altre?
      options: [aranciata, limonata, bevanda]
      answer: bevanda
      hint: kind
      wrongHints: { aranciata: narrow, limonata: narrow }
      clue: Ogni limonata è una bevanda? Vale anche al contrario?
      explanation: 'Aranciata e limonata sono tipi di bevanda: «bevanda» è la parola generale.'
    - id: 106
      type: choice
      instruction: tap-general
      prompt: Quale parola comprende tutte le altre?
      options: [animale, insetto, formica]
      answer: animale
      hint: kind
      wrongHints: { formica: narrow, insetto: wider }
      clue: La formica è un insetto. E l'insetto è un tipo di che cosa?
      explanation: "La formica è un insetto e l'insetto è un animale: «animale» comprende tutti e due."
    - id: 107
      type: choice
      instruction: choose-word
      prompt: Quale parola è un tipo di «veicolo»?
      look: [veicolo]
      options: [camion, strada, ruota]
      answer: camion
      hint: inside
      clue: Una ruota è un veicolo, o solo una sua parte?
      clueMarks: [veicolo]
      explanation: Il camion è un tipo di veicolo. La ruota è una sua parte, la strada è dove viaggia.
    - id: 108
      type: choice
      instruction: choose-word
      prompt: Quale parola è un tipo di «albero»?
      look: [albero]
      options: [ramo, bosco, pino]
      answer: pino
      hint: inside
      wrongHints: { bosco: group }
      clue: Un ramo è un albero, o solo una sua parte?
      clueMarks: [albero]
      explanation: Il pino è un tipo di albero. Il ramo è una sua parte, il bosco è fatto di tanti alberi.
    - id: 109
      type: tapWord
      instruction: tap-general
      prompt: rosso, verde, colore, giallo
      options: [rosso, verde, colore, giallo]
      answer: colore
      hint: kind
      wrongHints: { rosso: narrow, verde: narrow, giallo: narrow }
      clue: 'Dico: il verde è un tipo di… Come finisce?'
      explanation: 'Rosso, verde e giallo sono tipi di colore: «colore» è la parola generale.'
    - id: 110
      type: tapWord
      instruction: tap-general
      prompt: martello, attrezzo, pinza, sega
      options: [martello, attrezzo, pinza, sega]
      answer: attrezzo
      hint: kind
      wrongHints: { martello: narrow, pinza: narrow, sega: narrow }
      clue: 'Dico: la pinza è un tipo di… Come finisce?'
      explanation: 'Martello, pinza e sega sono tipi di attrezzo: «attrezzo» è la parola generale.'
    - id: 111
      type: sort
      instruction: sort-words
      prompt: La parola è generale o particolare?
      groups: [Generale, Particolare]
      options: [giocattolo, trottola, verdura, carota]
      answer: [verdura, giocattolo]
      hint: kind
      clue: La carota è un tipo di verdura, o il contrario?
      clueMarks: [carota, verdura]
      explanation: La carota è un tipo di verdura. La trottola è un tipo di giocattolo.
    - id: 112
      type: sort
      instruction: sort-words
      prompt: La parola è generale o particolare?
      groups: [Generale, Particolare]
      options: [stagione, fornaio, estate, mestiere]
      answer: [stagione, mestiere]
      hint: examples
      clue: L'estate è una stagione. Ogni stagione è estate?
      clueMarks: [estate, stagione]
      explanation: L'estate è una delle stagioni. Quello del fornaio è uno dei tanti mestieri.
  2:
    - id: 201
      type: choice
      instruction: meaning
      prompt: Ho male alla «pianta» del piede.
      look: [pianta]
      options: [la mappa di una città, un albero piccolo, la parte di sotto]
      answer: la parte di sotto
      hint: around
      clue: È una pianta «del piede». Può avere le foglie?
      clueMarks: [del piede]
      explanation: Vicino a «del piede», «pianta» è la parte di sotto, che tocca terra.
    - id: 202
      type: choice
      instruction: meaning
      picture: cow
      prompt: Il «verso» della mucca è il muggito.
      say: Il «verso» della mucca è il muggito.
      look: [verso]
      options: [la voce di un animale, la direzione, la riga di una poesia]
      answer: la voce di un animale
      hint: around
      clue: Si parla di mucca e di muggito. Si legge o si sente?
      clueMarks: [mucca, muggito]
      explanation: Vicino a «mucca» e «muggito», «verso» è la voce dell'animale.
    - id: 203
      type: choice
      instruction: meaning
      prompt: 'Vinciamo la partita con una «rete» di Sara.'
      look: [rete]
      options: [un punto segnato, un attrezzo per pescare, il sostegno del materasso]
      answer: un punto segnato
      hint: around
      clue: Che cosa fa vincere una partita?
      clueMarks: [Vinciamo, partita]
      explanation: 'Vicino a «vinciamo» e «partita», «rete» è un punto segnato, cioè un gol.'
    - id: 204
      type: choice
      instruction: meaning
      prompt: In Francia si parla una «lingua» diversa.
      look: [lingua]
      options: [una striscia di terra, le parole di un popolo, una parte della bocca]
      answer: le parole di un popolo
      hint: around
      clue: Questa lingua «si parla». Si può anche toccare?
      clueMarks: [si parla]
      explanation: Vicino a «si parla», «lingua» indica le parole che usa un popolo.
    - id: 205
      type: choice
      instruction: both
      prompt: 'Scrivo con la ___.

        Il gallo ha una ___ rossa.'
      options: [penna, matita, cresta]
      answer: penna
      hint: two
      clue: 'Provo «cresta»: va bene anche per scrivere?'
      clueMarks: [Scrivo, gallo]
      explanation: "«Penna» ha due significati: c'è la penna per scrivere e c'è la penna degli uccelli."
    - id: 206
      type: choice
      instruction: both
      prompt: 'Mangio una ___ matura.

        Vado a ___ con la canna.'
      options: [pesca, pera, prugna]
      answer: pesca
      hint: two
      clue: 'Provo «pera»: va bene anche con la canna?'
      clueMarks: [matura, canna]
      explanation: «Pesca» si scrive così sia per il frutto sia per l'attività di chi prende i pesci.
    - id: 207
      type: sort
      instruction: sort-sentences
      prompt: «Riso» è un cibo o viene da «ridere»?
      look: [Riso]
      groups: [Cibo, Verbo ridere]
      options: [Il riso è cotto., Compro il riso., Abbiamo riso insieme., Ho riso tanto.]
      answer: [Il riso è cotto., Compro il riso.]
      hint: each-sentence
      clue: '«Ho riso tanto»: parlo di un cibo o di quello che ho fatto?'
      clueMarks: [Ho riso]
      explanation: «Il riso» si cuoce e si compra. «Ho riso» e «abbiamo riso» vengono da «ridere».
    - id: 208
      type: sort
      instruction: sort-sentences
      prompt: «Calcio» è lo sport o un colpo con il piede?
      look: [calcio]
      groups: [Sport, Colpo]
      options: [Tiro un calcio., Seguo il calcio in TV., Il mulo dà un calcio., Gioco a calcio.]
      answer: [Gioco a calcio., Seguo il calcio in TV.]
      hint: each-sentence
      clue: Dove posso dire «tennis» al posto di «calcio»?
      clueMarks: [Gioco, Tiro]
      explanation: A calcio si gioca, come a tennis. Un calcio che si tira o si dà è un colpo.
    - id: 209
      type: sort
      instruction: sort-sentences
      prompt: «Squadra» è un gruppo o uno strumento da disegno?
      look: [Squadra]
      groups: [Gruppo, Strumento]
      options: [La squadra vince., La squadra si allena., La squadra è di legno., Misuro con la squadra.]
      answer: [La squadra vince., La squadra si allena.]
      hint: each-sentence
      clue: 'Chi può allenarsi: delle persone o un oggetto?'
      clueMarks: [si allena, Misuro]
      explanation: Una squadra che vince e si allena è un gruppo. Quella di legno serve per misurare.
    - id: 210
      type: choice
      instruction: dictionary
      picture: frog x2
      prompt: Le rane «saltavano» nel fosso.
      say: Le rane «saltavano» nel fosso.
      look: [saltavano]
      options: [saltava, saltavano, saltare]
      answer: saltare
      hint: base
      clue: È un verbo. Come lo dici dopo «voglio»?
      clueMarks: [saltavano]
      explanation: "«Saltavano» è un verbo: sul dizionario è all'infinito, «saltare»."
      signs: { saltavano: verbo }
    - id: 211
      type: choice
      instruction: dictionary
      picture: turtle x2
      prompt: Le tartarughe sono «lente».
      say: Le tartarughe sono «lente».
      look: [lente]
      options: [lenti, lento, lenta]
      answer: lento
      hint: base
      clue: '«Lente» è un aggettivo. Come diventa dopo «il treno è»?'
      clueMarks: [lente]
      explanation: 'Qui «lente» è un aggettivo: sul dizionario è al maschile singolare, «lento».'
      signs: { lente: aggettivo }
    - id: 212
      type: choice
      instruction: dictionary
      picture: backpack
      prompt: Omar «porta» lo zaino.
      say: Omar «porta» lo zaino.
      look: [porta]
      options: [porte, portare, porta]
      answer: portare
      hint: verb-or-noun
      wrongHints: { porte: class }
      clue: Qui è una cosa che si apre, o un'azione di Omar?
      clueMarks: [porta]
      explanation: "Qui «porta» è un verbo: sul dizionario è all'infinito, «portare»."
      signs: { porta: verbo }
    - id: 213
      type: choice
      instruction: dictionary
      picture: bed x2
      prompt: Ho due «letti» in camera.
      say: Ho due «letti» in camera.
      look: [letti]
      options: [letti, letto, leggere]
      answer: letto
      hint: verb-or-noun
      wrongHints: { leggere: class }
      clue: Dico «due tavoli», «un tavolo». E «due letti»?
      clueMarks: [letti]
      explanation: 'Qui «letti» è un nome: sul dizionario è al singolare, «letto».'
      signs: { letti: nome }
  3:
    - id: 301
      type: choice
      instruction: figurative
      prompt: Dove «mare» ha un senso figurato?
      look: [mare]
      options: [Oggi il mare è molto calmo., Faccio il bagno nel mare., Ho un mare di cose da fare.]
      answer: Ho un mare di cose da fare.
      hint: real
      clue: In quale frase non c'è acqua vera?
      clueMarks: [mare]
      explanation: «Un mare di cose» vuol dire tantissime cose, come è tanta l'acqua del mare.
    - id: 302
      type: choice
      instruction: figurative
      prompt: Dove «fulmine» ha un senso figurato?
      look: [fulmine]
      options: [Un fulmine illumina il cielo., In bici Ada è un fulmine., Dopo il fulmine arriva il tuono.]
      answer: In bici Ada è un fulmine.
      hint: real
      clue: In quale frase non c'è un temporale vero?
      clueMarks: [fulmine]
      explanation: «Ada è un fulmine» vuol dire che è velocissima, come un fulmine vero.
    - id: 303
      type: choice
      instruction: figurative
      prompt: Dove «forno» ha un senso figurato?
      look: [forno]
      options: [D'estate l'auto è un forno., La torta cuoce nel forno., Il papà pulisce bene il forno.]
      answer: D'estate l'auto è un forno.
      hint: real
      clue: "In quale frase non c'è un vero forno da cucina?"
      clueMarks: [forno]
      explanation: «L'auto è un forno» vuol dire che dentro fa caldissimo, come in un forno vero.
    - id: 304
      type: choice
      instruction: figurative
      prompt: Dove «vola» ha un senso figurato?
      look: [vola]
      options: [Un aereo vola tra le nuvole., 'Quando gioco, il tempo vola.', La rondine vola sopra i tetti.]
      answer: Quando gioco, il tempo vola.
      hint: real
      clue: Chi ha le ali e sta davvero in aria? Chi no?
      clueMarks: [vola]
      explanation: «Il tempo vola» vuol dire che passa in fretta. Il tempo non ha le ali.
    - id: 305
      type: choice
      instruction: figurative
      prompt: Dove «pioggia» ha un senso figurato?
      look: [pioggia]
      options:
        [
          La pioggia bagna tutta la strada.,
          Esco con l'ombrello sotto la pioggia.,
          Arriva una pioggia di applausi.,
        ]
      answer: Arriva una pioggia di applausi.
      hint: real
      clue: In quale frase non cade nemmeno una goccia?
      clueMarks: [pioggia]
      explanation: «Una pioggia di applausi» vuol dire tanti applausi, fitti come gocce.
    - id: 306
      type: choice
      instruction: meaning
      picture: train
      prompt: 'Questo treno ritarda sempre: è «una lumaca».'
      say: 'Questo treno ritarda sempre: è «una lumaca».'
      look: [una lumaca]
      options: [va molto piano, ha un guscio, mangia le foglie]
      answer: va molto piano
      hint: like
      wrongHints: { ha un guscio: not-literal, mangia le foglie: not-literal }
      clue: Un treno non è un animale. Come si muove la lumaca?
      clueMarks: [ritarda]
      explanation: 'Il treno è lento come una lumaca. È un senso figurato: non è un animale vero.'
    - id: 307
      type: choice
      instruction: meaning
      picture: gloves
      prompt: Senza guanti ho le mani «di ghiaccio».
      say: Senza guanti ho le mani «di ghiaccio».
      look: [di ghiaccio]
      options: [molto fredde, fatte di acqua, trasparenti]
      answer: molto fredde
      hint: like
      wrongHints: { fatte di acqua: not-literal, trasparenti: around }
      clue: 'Non è ghiaccio vero. Che cosa senti quando tocchi il ghiaccio?'
      clueMarks: [Senza guanti]
      explanation: '«Di ghiaccio» qui vuol dire fredde come il ghiaccio: è un senso figurato.'
    - id: 308
      type: choice
      instruction: meaning
      picture: luggage
      prompt: 'Sollevo la valigia con un dito: è «una piuma».'
      say: 'Sollevo la valigia con un dito: è «una piuma».'
      look: [una piuma]
      options: [è molto leggera, fa il solletico, è di un uccello]
      answer: è molto leggera
      hint: like
      wrongHints: { è di un uccello: not-literal, fa il solletico: around }
      clue: Basta un dito per alzarla. Quanto pesa una piuma?
      clueMarks: [con un dito]
      explanation: 'La valigia è leggera come una piuma: è un senso figurato.'
    - id: 309
      type: choice
      instruction: meaning
      picture: books
      prompt: Mei «divora» un libro in un solo giorno.
      say: Mei «divora» un libro in un solo giorno.
      look: [divora]
      options: [lo legge in fretta, lo mangia tutto, lo morde piano]
      answer: lo legge in fretta
      hint: like-action
      wrongHints: { lo mangia tutto: not-literal, lo morde piano: not-literal }
      clue: Un libro non è cibo. Chi divora è lento o veloce?
      clueMarks: [un libro]
      explanation: 'Chi divora mangia in fretta. Mei non mangia il libro: lo legge in fretta.'
    - id: 310
      type: sort
      instruction: sort-sentences
      prompt: Il senso è letterale o figurato?
      groups: [Letterale, Figurato]
      options: [Il sasso è duro., Il compito è duro., Hai un cuore d'oro., Ho un anello d'oro.]
      answer: [Ho un anello d'oro., Il sasso è duro.]
      hint: hidden
      clue: Un cuore può essere davvero fatto di metallo?
      clueMarks: [cuore]
      explanation: «Cuore d'oro» vuol dire molto buono. Un compito «duro» è difficile.
    - id: 311
      type: sort
      instruction: sort-sentences
      prompt: Il senso è letterale o figurato?
      groups: [Letterale, Figurato]
      options: [Rompo un uovo., Hai una voce dolce., Rompo il silenzio., Il miele è dolce.]
      answer: [Il miele è dolce., Rompo un uovo.]
      hint: hidden
      clue: Puoi assaggiare una voce? E il miele?
      clueMarks: [voce, miele]
      explanation: Una voce «dolce» è gentile. «Rompo il silenzio» vuol dire che comincio a parlare.
    - id: 312
      type: sort
      instruction: sort-sentences
      prompt: Il senso è letterale o figurato?
      groups: [Letterale, Figurato]
      options: [È una stella del rock., La stella brilla., Il fiume è lungo., Ho un fiume di idee.]
      answer: [Il fiume è lungo., La stella brilla.]
      hint: hidden
      clue: In «un fiume di idee» c'è acqua vera?
      clueMarks: [fiume]
      explanation: «Un fiume di idee» vuol dire tante idee. Una «stella del rock» è una persona famosa.
