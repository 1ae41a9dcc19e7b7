title: Parole derivate e composte
order: 11
picture: brick
restsOn: [g5-suffixes, g5-prefixes]
rule: Una parola primitiva non viene da un'altra. Una parola derivata nasce da un'altra, con un prefisso o un suffisso. Una parola composta unisce due parole intere.
instructions:
  join: Costruisci la parola composta.
  piece: Metti il pezzo giusto nello spazio.
hints:
  inside: "Cerca la radice. Se la parola nasce da un'altra della sua famiglia, è derivata."
  has-base: Dentro questa parola ce n'è una più corta, con un pezzo aggiunto.
  no-base: Se togli un pezzo a questa parola, non resta una parola della sua famiglia.
  two: 'Taglia ogni parola in due. Tutti e due i pezzi sono parole intere?'
  job: Che cosa fa, o a che cosa serve? Metti prima il verbo che lo dice, poi il nome.
  front: Togli il prefisso a ogni parola, poi rimettilo. Come cambia il significato?
  end: Pensa a parole che conosci con lo stesso suffisso. Che cosa vogliono dire?
  pieces: 'Taglia la parola in due. Guarda ogni pezzo: è un nome, un verbo o un aggettivo?'
  primitive: "Una parola primitiva non nasce da un'altra. Scarta quelle con un pezzo aggiunto."
  formed: Leggi la parola che hai formato. Il suo significato va bene in questa frase?
  define: Prova a spiegare che cosa vuol dire la parola. Quale risposta ti serve per farlo?
  try-each: Prova ogni pezzo nello spazio. Quale dà alla parola il significato che cerchi?
lessons:
  1:
    schema:
      - picture: seedling
        term: primitiva
        test: Non nasce da un'altra parola.
        example: '<fiore>, <scarpa>'
      - picture: deciduous-tree
        term: derivata, con un suffisso
        test: 'Copri la fine: trovi una parola della sua famiglia?'
        example: fior<aio>, scarp<iera>
      - picture: locomotive
        term: derivata, con un prefisso
        test: "Copri l'inizio: trovi una parola della sua famiglia?"
        example: '<ri>leggere, <s>contento'
    steps:
      - lapis: Copro la fine di «fioraio». Resta l'inizio di una parola che conosco.
        show: fior<aio>
        picture: bouquet
        silent: yes
      - lapis: È «fiore», e il fioraio vende fiori. Allora «fioraio» è derivata.
        show: "<fior>e\n<fior>aio"
        picture: bouquet
        silent: yes
      - lapis: "Dentro «fiore» non trovo un'altra parola: è primitiva."
        show: '<fiore>'
        picture: tulip
        silent: yes
    practice:
      lapis: 'Prova tu. «Scarpiera» viene da «scarpa», «ventoso» da «vento»: sono derivate.'
      type: sort
      prompt: Primitiva o derivata?
      groups: [Primitiva, Derivata]
      options: [vento, ventoso, scarpiera, scarpa]
      answer: [scarpa, vento]
      explanation: «Scarpiera» viene da «scarpa», «ventoso» da «vento».
  2:
    schema:
      - picture: brick
        term: composta
        test: 'Tagliala: trovi due parole intere?'
        example: '<asciuga><mano>'
      - picture: deciduous-tree
        term: derivata
        test: Trovi una parola sola, con un prefisso o un suffisso?
        example: dent<ista>
      - sign: verbo
        term: verbo e nome
        test: Prima che cosa fa, poi a che cosa.
        example: '<scola:verbo><pasta:nome>'
      - sign: nome
        term: nome e nome, nome e aggettivo
        test: Il secondo pezzo è una cosa o una qualità?
        example: '<capo:nome><treno:nome>, <petti:nome><rosso:aggettivo>'
    steps:
      - lapis: Questa parola è lunga. Provo a tagliarla in due.
        show: asciugamano
        picture: palms-up-together
      - lapis: '«Asciuga» è un verbo, «mano» è un nome: sono due parole intere.'
        show: "<asciuga:verbo>\n<mano:nome>"
        picture: palms-up-together
        silent: yes
      - lapis: "Le unisco: prima l'azione, poi il nome. È una parola composta."
        show: '<asciuga:verbo><mano:nome>'
        picture: palms-up-together
    practice:
      lapis: Ora prova tu. Prima l'azione, «scola», poi il nome, «pasta».
      type: syllable
      prompt: 'Serve a scolare la pasta: è lo ___.'
      options: [piatti, pasta, scola]
      answer: [scola, pasta]
      explanation: '«Scola» e «pasta» sono due parole intere: insieme fanno «scolapasta».'
  3:
    schema:
      - picture: counterclockwise-arrows-button
        term: ri-, pre-
        test: Ri- vuol dire di nuovo. Pre- vuol dire prima.
        example: '<ri>fare, <pre>vedere'
      - picture: left-right-arrow
        term: s-, dis-, in-
        test: Spesso danno il contrario.
        example: '<s>legare, <dis>fare, <in>utile'
      - picture: cook
        term: '-ista, -iere, -eria'
        test: Spesso -ista e -iere sono persone, -eria è un luogo.
        example: dent<ista>, cass<iere>, pizz<eria>
      - picture: sparkles
        term: '-oso, -bile'
        test: Con -oso è pieno di qualcosa. Con -bile si può fare.
        example: vent<oso>, lava<bile>
    steps:
      - lapis: 'Che cosa vuol dire «lavabile»? Prima trovo la base: «lavare».'
        show: '<lava>bile'
        picture: t-shirt
        silent: yes
      - lapis: 'Resta il suffisso. Lo conosco da «apribile»: che si può aprire.'
        show: "lava<bile>\napri<bile>"
        picture: t-shirt
        silent: yes
      - lapis: 'Lo stesso pezzo aggiunge la stessa idea: che si può lavare.'
        show: "lava<bile>:\n<si può> lavare"
        picture: t-shirt
        silent: yes
    practice:
      lapis: 'Ora prova tu. «Slegare» è togliere il nodo: tocca «il contrario».'
      type: choice
      prompt: Che cosa aggiunge «s-» in «slegare»?
      look: ['<s>legare']
      options: [di nuovo, il contrario, prima]
      answer: il contrario
      explanation: '«Slegare» è il contrario di «legare»: s- rovescia il significato.'
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-words
      prompt: La parola è primitiva o derivata?
      groups: [Primitiva, Derivata]
      options: [panettiere, pane, libro, libreria]
      answer: [pane, libro]
      hint: inside
      clue: 'In «libreria» copro «-eria»: resta «libr». Che parola ti ricorda?'
      clueMarks: ['<libr>eria']
      explanation: '«Panettiere» viene da «pane», «libreria» da «libro». «Pane» e «libro» sono primitive.'
    - id: 102
      type: sort
      instruction: sort-words
      prompt: La parola è primitiva o derivata?
      groups: [Primitiva, Derivata]
      options: [naso, luna, gelateria, dentista]
      answer: [naso, luna]
      hint: inside
      clue: Il dentista che cosa cura? Lo senti nel suo nome?
      clueMarks: ['<dent>ista']
      explanation: '«Dentista» viene da «dente», «gelateria» da «gelato». Le altre sono primitive.'
    - id: 103
      type: sort
      instruction: sort-words
      prompt: La parola è primitiva o derivata?
      groups: [Primitiva, Derivata]
      options: [nevoso, neve, nevicare, nevicata]
      answer: [neve]
      hint: inside
      clue: Quale parola ritrovi dentro tutte le altre?
      clueMarks: ['<nev>oso', '<nev>icata']
      explanation: «Nevoso», «nevicata» e «nevicare» nascono tutte da «neve», con un suffisso.
    - id: 104
      type: sort
      instruction: sort-words
      prompt: La parola è primitiva o derivata?
      groups: [Primitiva, Derivata]
      options: [cavallo, fornaio, ortaggio, farfalla]
      answer: [cavallo, farfalla]
      hint: inside
      clue: Il fornaio dove cuoce il pane? Lo senti nel nome?
      clueMarks: ['<forn>aio']
      explanation: «Fornaio» viene da «forno», «ortaggio» da «orto». Le altre sono lunghe, ma primitive.
    - id: 105
      type: sort
      instruction: sort-words
      prompt: La parola è primitiva o derivata?
      groups: [Primitiva, Derivata]
      options: [carta, porta, sale, saliera]
      answer: [carta, sale, porta]
      hint: inside
      clue: Che cosa c'è in una saliera? Lo senti nel suo nome?
      clueMarks: ['<sal>iera']
      explanation: «Saliera» viene da «sale». Carta, sale e porta non vengono da altre parole.
    - id: 106
      type: sort
      instruction: sort-words
      prompt: La parola è primitiva o derivata?
      groups: [Primitiva, Derivata]
      options: [ingiusto, fare, giusto, rifare]
      answer: [fare, giusto]
      hint: inside
      clue: Copri l'inizio di «rifare». Resta una parola?
      clueMarks: ['<ri>fare']
      explanation: «Rifare» e «ingiusto» nascono da «fare» e «giusto», con un prefisso.
    - id: 107
      type: choice
      instruction: choose-word
      picture: chicken
      prompt: Quale parola è derivata?
      say: Quale parola è derivata?
      options: [gallo, uovo, pollaio]
      answer: pollaio
      hint: inside
      wrongHints: { gallo: no-base, uovo: no-base }
      clue: In «gallo», dopo la radice c'è solo la O. E nelle altre parole?
      explanation: «Pollaio» viene da «pollo», con il suffisso -aio.
    - id: 108
      type: choice
      instruction: choose-word
      picture: hot-beverage
      prompt: Quale parola è derivata?
      say: Quale parola è derivata?
      options: [tazza, barista, zucchero]
      answer: barista
      hint: inside
      wrongHints: { tazza: no-base, zucchero: no-base }
      clue: 'Copro la fine di ogni parola. In quale resta il nome di un luogo?'
      explanation: «Barista» viene da «bar», con il suffisso -ista.
    - id: 109
      type: choice
      instruction: choose-word
      prompt: Quale parola è primitiva?
      options: [marinaio, marino, mare]
      answer: mare
      hint: primitive
      wrongHints: { marinaio: has-base, marino: has-base }
      clue: «Marino» ha il suffisso «-ino». E le altre due parole?
      clueMarks: ['<mar>inaio', '<mar>ino']
      explanation: «Marinaio» e «marino» nascono da «mare», che non viene da un'altra parola.
    - id: 110
      type: choice
      instruction: choose-word
      prompt: Quale parola è primitiva?
      options: [finestra, teiera, acquario]
      answer: finestra
      hint: primitive
      wrongHints: { acquario: has-base, teiera: has-base }
      clue: Che cosa c'è in un acquario? E in una teiera?
      clueMarks: ['<acqu>ario', '<te>iera']
      explanation: «Acquario» viene da «acqua», «teiera» da «tè». «Finestra» è primitiva.
    - id: 111
      type: choice
      instruction: choose-word
      prompt: Da quale parola deriva «campanile»?
      look: [campanile]
      options: [campo, campana, cane]
      answer: campana
      hint: define
      clue: Che cosa c'è in cima a un campanile?
      clueMarks: [campanile]
      explanation: 'Il campanile è la torre della campana: «campanile» deriva da «campana».'
    - id: 112
      type: choice
      instruction: choose-word
      prompt: Da quale parola deriva «pescatore»?
      look: [pescatore]
      options: [pescare, pestare, pesare]
      answer: pescare
      hint: define
      clue: Che cosa fa un pescatore? Cerca quel verbo.
      clueMarks: ['<pesca>tore']
      explanation: 'Il pescatore è chi va a pescare: «pescatore» deriva da «pescare».'
  2:
    - id: 201
      type: syllable
      instruction: join
      picture: pencil
      prompt: 'Fa la punta alle matite: è un ___.'
      say: 'Fa la punta alle matite: è un ___.'
      options: [tempera, porta, penne, matite]
      answer: [tempera, matite]
      hint: job
      wrongHints: { porta: formed, penne: formed }
      clue: Quale verbo vuol dire «fa la punta»? A che cosa?
      explanation: '«Tempera» e «matite» sono due parole intere: insieme fanno «temperamatite».'
    - id: 202
      type: syllable
      instruction: join
      prompt: Per rompere il guscio delle noci uso lo ___.
      options: [schiaccia, noci, pela, patate]
      answer: [schiaccia, noci]
      hint: job
      wrongHints: { pela: formed, patate: formed }
      clue: Quale verbo vuol dire «rompe»? E che cosa rompe?
      explanation: '«Schiaccia» e «noci» sono due parole intere: insieme fanno «schiaccianoci».'
    - id: 203
      type: syllable
      instruction: join
      prompt: Metto piatti e pentole sporchi nella ___.
      options: [stoviglie, lava, panni, asciuga]
      answer: [lava, stoviglie]
      hint: job
      wrongHints: { panni: formed, asciuga: formed }
      clue: Che cosa fa questa macchina? A che cosa lo fa?
      explanation: '«Lava» e «stoviglie» sono due parole intere: insieme fanno «lavastoviglie».'
    - id: 204
      type: syllable
      instruction: join
      picture: sunflower
      prompt: Il fiore che si volta verso il sole è il ___.
      say: Il fiore che si volta verso il sole è il ___.
      options: [gira, luna, para, sole]
      answer: [gira, sole]
      hint: job
      wrongHints: { luna: formed, para: formed }
      clue: Quale verbo vuol dire «si volta»? Verso che cosa?
      explanation: '«Gira» e «sole» sono due parole intere: insieme fanno «girasole».'
    - id: 205
      type: syllable
      instruction: join
      prompt: 'Ci metti la giacca: è un ___.'
      options: [scarpe, abiti, apri, appendi]
      answer: [appendi, abiti]
      hint: job
      wrongHints: { scarpe: formed, apri: formed }
      clue: 'Attacchi la giacca a un gancio. Quale verbo vuol dire «attacchi»?'
      explanation: '«Appendi» e «abiti» sono due parole intere: insieme fanno «appendiabiti».'
    - id: 206
      type: choice
      instruction: choose-answer
      prompt: Com'è formata «cassaforte»?
      look: [cassaforte]
      options: [nome e aggettivo, verbo e nome, nome e nome]
      answer: nome e aggettivo
      hint: pieces
      clue: "La cassa è una cosa. «Forte» è un'altra cosa, o dice com'è?"
      clueMarks: [cassaforte]
      explanation: «Cassaforte» unisce il nome «cassa» e l'aggettivo «forte».
    - id: 207
      type: choice
      instruction: choose-answer
      picture: canned-food
      prompt: Com'è formata «apriscatole»?
      say: Com'è formata «apriscatole»?
      look: [apriscatole]
      options: [verbo e nome, nome e nome, nome e aggettivo]
      answer: verbo e nome
      hint: pieces
      clue: "È fatta di «apri» e «scatole». «Apri» è una cosa o un'azione?"
      clueMarks: ['<apri>scatole']
      explanation: «Apriscatole» unisce il verbo «apri» e il nome «scatole».
    - id: 208
      type: choice
      instruction: choose-answer
      prompt: Com'è formata «pescecane»?
      look: [pescecane]
      options: [verbo e nome, nome e aggettivo, nome e nome]
      answer: nome e nome
      hint: pieces
      clue: 'Leggo «pesce» e «cane». Puoi mettere «il» davanti a tutti e due?'
      clueMarks: ['<pesce>cane']
      explanation: '«Pescecane» unisce due nomi: «pesce» e «cane».'
    - id: 209
      type: choice
      instruction: choose-word
      prompt: Quale parola è composta?
      options: [portiere, portineria, portachiavi]
      answer: portachiavi
      hint: two
      clue: 'Divido «portiere»: «port» e «iere» non sono parole. E le altre?'
      explanation: «Portachiavi» unisce «porta» e «chiavi». Le altre hanno solo un suffisso.
    - id: 210
      type: sort
      instruction: sort-words
      prompt: La parola è composta o derivata?
      groups: [Composta, Derivata]
      options: [giornalista, capostazione, nevicata, spazzaneve]
      answer: [capostazione, spazzaneve]
      hint: two
      clue: 'Divido «spazzaneve» in «spazza» e «neve». Prova con le altre.'
      clueMarks: [spazzaneve]
      explanation: '«Capostazione» e «spazzaneve» uniscono due parole intere. Le altre hanno un suffisso.'
    - id: 211
      type: sort
      instruction: sort-words
      prompt: La parola è composta o derivata?
      groups: [Composta, Derivata]
      options: [aspirapolvere, pallavolo, polveroso, fioraio]
      answer: [pallavolo, aspirapolvere]
      hint: two
      clue: In «polveroso», «-oso» è una parola o un suffisso?
      clueMarks: [polver<oso>]
      explanation: '«Pallavolo» e «aspirapolvere» uniscono due parole intere. Le altre hanno un suffisso.'
    - id: 212
      type: sort
      instruction: sort-words
      prompt: La parola è composta o derivata?
      groups: [Composta, Derivata]
      options: [tostapane, terracotta, libraio, segnalibro]
      answer: [terracotta, segnalibro, tostapane]
      hint: two
      clue: 'Divido «segnalibro» in «segna» e «libro». E «libraio»?'
      clueMarks: [segnalibro, libraio]
      explanation: '«Libraio» ha il suffisso -aio. Le altre uniscono due parole, come «tosta» e «pane».'
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      picture: battery
      prompt: Che cosa aggiunge «ri-» in «ricaricare»?
      say: Che cosa aggiunge «ri-» in «ricaricare»?
      look: ['<ri>caricare']
      options: [prima, di nuovo, il contrario]
      answer: di nuovo
      hint: define
      clue: «Rileggo» è «leggo un'altra volta». E «ricarico»?
      clueMarks: ['<ri>caricare']
      explanation: "«Ricaricare» è caricare di nuovo: ri- fa ripetere l'azione."
    - id: 302
      type: choice
      instruction: choose-answer
      prompt: Che cosa aggiunge «pre-» in «precotto»?
      look: ['<pre>cotto']
      options: [prima, il contrario, di nuovo]
      answer: prima
      hint: define
      clue: Compro un cibo precotto. Quando lo hanno cotto?
      clueMarks: ['<pre>cotto']
      explanation: «Precotto» vuol dire cotto prima, come «prevedere» è vedere prima.
    - id: 303
      type: choice
      instruction: choose-answer
      prompt: Che cosa aggiunge «s-» in «scucire»?
      look: ['<s>cucire']
      options: [il contrario, di nuovo, prima]
      answer: il contrario
      hint: define
      clue: Cucio un bottone, poi lo scucio. È ancora attaccato?
      clueMarks: ['<s>cucire']
      explanation: '«Scucire» è il contrario di «cucire»: s- rovescia il significato.'
    - id: 304
      type: choice
      instruction: choose-answer
      picture: balloon
      prompt: Che cosa aggiunge «-bile» in «gonfiabile»?
      say: Che cosa aggiunge «-bile» in «gonfiabile»?
      look: [gonfia<bile>]
      options: [che si può, pieno di, chi lavora con]
      answer: che si può
      hint: define
      clue: Pensa a una maglia lavabile. E un gioco gonfiabile com'è?
      clueMarks: [gonfia<bile>]
      explanation: '«Gonfiabile» vuol dire che si può gonfiare: lo dice il suffisso -bile.'
    - id: 305
      type: choice
      instruction: choose-answer
      picture: cloud
      prompt: Che cosa aggiunge «-oso» in «nuvoloso»?
      say: Che cosa aggiunge «-oso» in «nuvoloso»?
      look: [nuvol<oso>]
      options: [il luogo di, senza, pieno di]
      answer: pieno di
      hint: define
      clue: In un giorno ventoso c'è tanto vento. E in un cielo nuvoloso?
      clueMarks: [nuvol<oso>]
      explanation: «Nuvoloso» vuol dire pieno di nuvole, come «ventoso» è pieno di vento.
    - id: 306
      type: gapDrag
      instruction: piece
      prompt: 'Si può mangiare: è mangia___.'
      say: Si può mangiare. Come si dice?
      options: [ta, tore, bile]
      answer: bile
      silentOptions: yes
      hint: try-each
      wrongHints: { ta: formed, tore: formed }
      clue: Se si può lavare, è lavabile. E se si può mangiare?
      clueMarks: [Si può]
      explanation: '«Mangiabile» vuol dire che si può mangiare: lo dice il suffisso -bile.'
    - id: 307
      type: gapDrag
      instruction: piece
      picture: glass-of-milk
      prompt: Il negozio del latte è la latt___.
      say: Come si chiama il negozio del latte?
      options: [iera, aia, eria]
      answer: eria
      silentOptions: yes
      hint: try-each
      wrongHints: { iera: formed, aia: formed }
      clue: Serve un luogo, come quello dove fanno la pizza.
      clueMarks: [negozio]
      explanation: '«Latteria» è il negozio del latte: -eria indica un luogo.'
    - id: 308
      type: gapDrag
      instruction: piece
      picture: violin
      prompt: Chi suona il violino è violin___.
      say: Come si chiama chi suona il violino?
      options: [eria, ista, oso]
      answer: ista
      silentOptions: yes
      hint: try-each
      clue: Serve una persona, come quella che cura i denti.
      clueMarks: [Chi]
      explanation: '«Violinista» è chi suona il violino: -ista indica una persona.'
    - id: 309
      type: gapDrag
      instruction: piece
      prompt: 'Non è ordinato: è ___ordinato.'
      say: Non è ordinato. Come si dice?
      options: [dis, pre, ri]
      answer: dis
      silentOptions: yes
      hint: try-each
      clue: Chi non è onesto è disonesto. E chi non è ordinato?
      clueMarks: [Non]
      explanation: '«Disordinato» è il contrario di «ordinato»: lo dice il prefisso dis-.'
    - id: 310
      type: sort
      instruction: sort-words
      prompt: Il suffisso indica una persona o un luogo?
      groups: [Persona, Luogo]
      options: [ebanista, conceria, vetreria, ceramista]
      answer: [ebanista, ceramista]
      hint: end
      clue: «Conceria» finisce come «pizzeria». Ed «ebanista»?
      clueMarks: [conc<eria>]
      explanation: Il suffisso -ista indica una persona, come in «dentista». Invece -eria indica un luogo.
    - id: 311
      type: sort
      instruction: sort-words
      prompt: Che cosa aggiunge il prefisso?
      groups: [Di nuovo, Il contrario]
      options: [incapace, riscrivere, scomodo, riaprire]
      answer: [riaprire, riscrivere]
      hint: front
      clue: «Scomodo» è comodo un'altra volta, o non comodo?
      clueMarks: ['<s>comodo']
      explanation: In «riaprire» e «riscrivere» ri- fa ripetere. S- e in- rovesciano il significato.
    - id: 312
      type: sort
      instruction: sort-words
      prompt: Che cosa aggiunge il suffisso?
      groups: [Pieno di, Si può]
      options: [fangoso, leggibile, sassoso, bevibile]
      answer: [sassoso, fangoso]
      hint: end
      clue: Un sentiero sassoso com'è? E un testo leggibile?
      clueMarks: [sass<oso>, leggi<bile>]
      explanation: '«Sassoso» è pieno di sassi. «Leggibile» è ciò che si può leggere: lo dice -bile.'
