title: Le preposizioni semplici
order: 3
picture: link
restsOn: [g2-articles]
rule: 'Le preposizioni sono parole brevi che collegano altre parole. Quelle semplici sono nove: di, a, da, in, con, su, per, tra, fra. Non cambiano mai.'
instructions:
  tap-preposition: Tocca la preposizione.
  tap-prepositions: Tocca le due preposizioni.
  gap-preposition: Metti la preposizione giusta nello spazio.
hints:
  link: La preposizione è una parola breve che collega altre parole. Non cambia mai.
  article: L'articolo accompagna il nome e cambia con il nome. La preposizione non cambia mai.
  meaning: 'La preposizione cambia il senso. Leggi una frase alla volta: che cosa vuol dire?'
  di: "«Di» può dire chi possiede una cosa o qual è l'argomento. Qui serve altro."
  da: '«Da» può dire il punto di partenza o la persona che vai a trovare. Qui serve altro.'
  con: '«Con» dice insieme a chi sei o quale strumento usi. Qui serve altro.'
  per: '«Per» può dire chi riceve una cosa o la meta di un viaggio. Qui serve altro.'
  in: «In» può dire dove sei o dove vai. Qui serve altro.
  try-nouns: Prova ogni parola con nomi maschili e femminili. Se deve cambiare, è un articolo.
  noun: Questa parola è un nome. Cerca una parola breve che non cambia mai.
  verb: Questa parola è un verbo. Cerca una parola breve che non cambia mai.
  two-links: Cerca due parole brevi che collegano altre parole e non cambiano mai.
  middle-word: In ogni frase guarda la parola al centro. È un articolo, oppure non cambia mai?
  try-each: Prova nello spazio una preposizione alla volta. Con quale la frase ha senso?
  instead: «Parla per Leo» vuol dire che parla al posto di Leo. Qui serve altro.
lessons:
  1:
    schema:
      - sign: preposizione
        term: preposizione
        test: È nella lista? Di, a, da, in, con, su, per, tra, fra.
        example: Pane <con:preposizione> burro.
      - sign: articolo
        term: articolo
        test: Cambia con il nome? Il, lo, la, i, gli, le, un, uno, una.
        example: <Il:articolo> gatto, <i:articolo> gatti.
    steps:
      - lapis: Qui ci sono due parole brevi. Qual è la preposizione?
        show: Gioco <con> <il> gatto.
        picture: cat
      - lapis: 'Provo con tanti gatti. «Il» diventa «i»: cambia, è un articolo.'
        show: Gioco con <i:articolo> gatti.
        picture: cat x3
      - lapis: '«Con» resta uguale e collega «gioco» ai gatti: è una preposizione.'
        show: Gioco <con:preposizione> <i:articolo> gatti.
        picture: cat x3
        silent: yes
    practice:
      lapis: 'Ora prova tu. «La» può diventare «le», «per» non cambia: tocca «per».'
      type: choice
      prompt: «Per la maestra». Qual è la preposizione?
      options: [la, per, maestra]
      answer: per
      explanation: '«Per» non cambia mai: è una preposizione. «La» è un articolo.'
      signs: { per: preposizione, la: articolo }
  2:
    schema:
      - sign: preposizione
        term: preposizione
        test: È nella lista? Di, a, da, in, con, su, per, tra, fra.
        example: Dormo <in:preposizione> tenda.
      - picture: link
        term: collega le parole
        test: 'Prova a toglierla: le parole restano staccate?'
        example: Succo <di:preposizione> pera.
      - sign: articolo
        term: articolo
        test: Cambia con il nome? Allora non è una preposizione.
        example: <La:articolo> tenda, <le:articolo> tende.
    steps:
      - lapis: 'Leggo questa frase: due parole restano staccate.'
        show: Ugo <va> ___ <barca>.
        picture: sailboat
        aloud: Ugo va, barca.
      - lapis: Serve una parola breve che le collega.
        show: Ugo va <in> barca.
        picture: sailboat
      - lapis: 'Dico la lista: di, a, da, in. Eccola! «In» è una preposizione.'
        show: Ugo va <in:preposizione> barca.
        picture: sailboat
        silent: yes
    practice:
      lapis: 'Ora prova tu. Una parola collega «succo» e «mela»: tocca «di».'
      type: tapWord
      prompt: Bevo un succo di mela.
      options: [Bevo, un, succo, di, mela]
      answer: di
      explanation: '«Di» collega «succo» e «mela»: è una preposizione.'
      signs: { di: preposizione }
  3:
    schema:
      - picture: handshake
        term: di, con
        test: '«Di»: di chi è? «Con»: insieme a chi, usando che cosa?'
        example: Scrivo <con:preposizione> la penna <di:preposizione> Eva.
      - picture: wrapped-gift
        term: per
        test: Chi riceve? Qual è il motivo? Verso dove parti?
        example: Un fiore <per:preposizione> te.
      - picture: bus
        term: da, a, in
        test: '«Da»: il punto di partenza. «A», «in»: dove? «A»: a chi?'
        example: Vado <da:preposizione> casa <a:preposizione> scuola, <in:preposizione> centro.
      - picture: ladder
        term: su, tra
        test: '«Su»: puoi dire «sopra»? «Tra»: puoi dire «in mezzo»?'
        example: Salgo <su:preposizione> un muro <tra:preposizione> due case.
    steps:
      - lapis: 'Penso al senso: il cucchiaio è la cosa che uso.'
        show: Mangio ___ il cucchiaio.
        picture: spoon
      - lapis: 'Provo «per». No: il cucchiaio non riceve niente.'
        show: Mangio <per> il cucchiaio?
        picture: spoon
        silent: yes
      - lapis: 'Provo «con». Sì: dice che cosa uso!'
        show: Mangio <con:preposizione> il cucchiaio.
        picture: spoon
    practice:
      lapis: 'Ora prova tu. La casa è il punto di partenza: tocca «da».'
      type: gapDrag
      prompt: Esco ___ casa alle otto.
      options: [su, da, con]
      answer: da
      explanation: Esco da casa. «Da» dice il punto di partenza.
      signs: { da: preposizione }
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-words
      prompt: Preposizione o articolo?
      groups: [Preposizioni, Articoli]
      options: [con, la, il, di]
      answer: [di, con]
      hint: try-nouns
      clue: '«Con il cane», «con i cani»: quale parola cambia?'
      clueMarks: [con, il]
      explanation: '«Di» e «con» non cambiano mai. «Il» e «la» cambiano con il nome: sono articoli.'
      signs: { di: preposizione, con: preposizione, il: articolo }
    - id: 102
      type: sort
      instruction: sort-words
      prompt: Preposizione o articolo?
      groups: [Preposizioni, Articoli]
      options: [a, su, lo, per]
      answer: [a, per, su]
      hint: try-nouns
      clue: '«Per lo zio», «per gli zii»: quale parola cambia?'
      clueMarks: [per, lo]
      explanation: '«A», «per» e «su» non cambiano mai. «Lo» al plurale diventa «gli»: è un articolo.'
      signs: { per: preposizione, su: preposizione, lo: articolo }
    - id: 103
      type: sort
      instruction: sort-words
      prompt: Preposizione o articolo?
      groups: [Preposizioni, Articoli]
      options: [un, in, le, i]
      answer: [in]
      hint: try-nouns
      clue: '«In un prato», «in una casa»: quale parola cambia?'
      clueMarks: [in, un]
      explanation: '«In» non cambia mai. «Un», «i» e «le» cambiano con il nome: sono articoli.'
      signs: { in: preposizione, le: articolo, i: articolo }
    - id: 104
      type: sort
      instruction: sort-words
      prompt: Preposizione o articolo?
      groups: [Preposizioni, Articoli]
      options: [da, tra, gli, una]
      answer: [da, tra]
      hint: try-nouns
      clue: '«Da una zia», «da uno zio»: quale parola cambia?'
      clueMarks: [da, una]
      explanation: '«Da» e «tra» non cambiano mai. «Gli» e «una» cambiano con il nome: sono articoli.'
      signs: { da: preposizione, tra: preposizione, gli: articolo }
    - id: 105
      type: choice
      instruction: choose-word
      prompt: '«Con la zia». Qual è la preposizione?'
      options: [con, zia, la]
      answer: con
      hint: link
      wrongHints: { la: article, zia: noun }
      clue: '«Con la zia», «con le zie»: che cosa resta uguale?'
      clueMarks: [con, la]
      explanation: '«Con» non cambia mai: è una preposizione. «La» cambia con il nome: è un articolo.'
      signs: { con: preposizione, <la> zia: articolo }
    - id: 106
      type: choice
      instruction: choose-word
      prompt: '«Una tazza di latte». Qual è la preposizione?'
      options: [latte, di, una]
      answer: di
      hint: link
      wrongHints: { una: article, latte: noun }
      clue: «Una» va con «tazza». Che cosa lega «tazza» e «latte»?
      clueMarks: [tazza, latte]
      explanation: '«Di» collega «tazza» e «latte»: è una preposizione. «Una» è un articolo.'
      signs: { di: preposizione, una: articolo }
    - id: 107
      type: choice
      instruction: choose-word
      prompt: '«Su un ramo». Qual è la preposizione?'
      options: [ramo, un, su]
      answer: su
      hint: link
      wrongHints: { un: article, ramo: noun }
      clue: '«Su un ramo», «su una foglia»: che cosa resta uguale?'
      clueMarks: [su, un]
      explanation: '«Su» non cambia mai: è una preposizione. «Un» cambia con il nome: è un articolo.'
      signs: { su: preposizione, <un> ramo: articolo }
    - id: 108
      type: choice
      instruction: choose-word
      prompt: '«Fra le nuvole». Qual è la preposizione?'
      options: [le, fra, nuvole]
      answer: fra
      hint: link
      wrongHints: { le: article, nuvole: noun }
      clue: '«Fra le nuvole», «fra i monti»: che cosa resta uguale?'
      clueMarks: [fra, le]
      explanation: '«Fra» non cambia mai: è una preposizione. «Le» cambia con il nome: è un articolo.'
      signs: { fra: preposizione, le: articolo }
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: In «per gli amici», «per» è una preposizione.
      look: [«<per>»]
      answer: Vero
      hint: article
      clue: '«Per gli amici», «per le amiche»: «per» cambia?'
      clueMarks: [per, gli]
      explanation: "«Per» resta uguale con ogni nome: è una preposizione. L'articolo è «gli»."
      signs: { per: preposizione, gli: articolo }
    - id: 110
      type: trueFalse
      instruction: true-false
      prompt: In «il pane», «il» è una preposizione.
      look: [«<il>»]
      answer: Falso
      hint: article
      clue: '«Il pane», «i pani»: la parola breve cambia?'
      clueMarks: [il, pane]
      explanation: '«Il» è un articolo: accompagna «pane» e al plurale diventa «i».'
      signs: { il: articolo }
    - id: 111
      type: trueFalse
      instruction: true-false
      prompt: In «vado a casa», «a» è un articolo.
      look: [«<a>»]
      answer: Falso
      hint: article
      clue: '«A casa», «a letto»: «a» cambia con il nome?'
      clueMarks: [a, casa]
      explanation: '«A» collega «vado» e «casa»: è una preposizione.'
      signs: { a: preposizione }
    - id: 112
      type: trueFalse
      instruction: true-false
      prompt: In «da uno zio», «uno» è un articolo.
      look: [«<uno>»]
      answer: Vero
      hint: article
      clue: '«Da uno zio», «da una zia»: «uno» cambia?'
      clueMarks: [uno, zio]
      explanation: '«Uno» cambia con il nome: uno zio, una zia. È un articolo.'
      signs: { da: preposizione, uno: articolo }
  2:
    - id: 201
      type: tapWord
      instruction: tap-preposition
      picture: dog
      prompt: Luca gioca con il cane.
      say: Luca gioca con il cane.
      options: [Luca, gioca, con, il, cane]
      answer: con
      hint: link
      wrongHints: { Luca: noun, gioca: verb, il: article, cane: noun }
      clue: «Il» è un articolo. Che cosa lega «gioca» e «il cane»?
      clueMarks: [gioca, il cane]
      explanation: '«Con» collega «gioca» e «il cane»: dice insieme a chi gioca Luca.'
      signs: { con: preposizione }
    - id: 202
      type: tapWord
      instruction: tap-preposition
      prompt: La nonna abita a Napoli.
      options: [La, nonna, abita, a, Napoli]
      answer: a
      hint: link
      wrongHints: { La: article, nonna: noun, abita: verb, Napoli: noun }
      clue: «Napoli» è il luogo. Quale parola lega «abita» e «Napoli»?
      clueMarks: [abita, Napoli]
      explanation: '«A» collega «abita» e «Napoli»: dice dove abita la nonna.'
      signs: { a: preposizione }
    - id: 203
      type: tapWord
      instruction: tap-preposition
      picture: yarn
      prompt: Ho un maglione di lana.
      say: Ho un maglione di lana.
      options: [Ho, un, maglione, di, lana]
      answer: di
      hint: link
      wrongHints: { Ho: verb, un: article, maglione: noun, lana: noun }
      clue: «Maglione» e «lana» sono nomi. Che cosa li collega?
      clueMarks: [maglione, lana]
      explanation: '«Di» collega «maglione» e «lana»: dice il materiale.'
      signs: { di: preposizione }
    - id: 204
      type: tapWord
      instruction: tap-preposition
      prompt: I bambini corrono in palestra.
      options: [I, bambini, corrono, in, palestra]
      answer: in
      hint: link
      wrongHints: { I: article, bambini: noun, corrono: verb, palestra: noun }
      clue: «Palestra» è il luogo. Quale parola lega «corrono» e «palestra»?
      clueMarks: [corrono, palestra]
      explanation: '«In» collega «corrono» e «palestra»: dice dove corrono i bambini.'
      signs: { in: preposizione }
    - id: 205
      type: tapWord
      instruction: tap-preposition
      picture: wrapped-gift
      prompt: Preparo una sorpresa per Amina.
      say: Preparo una sorpresa per Amina.
      options: [Preparo, una, sorpresa, per, Amina]
      answer: per
      hint: link
      wrongHints: { Preparo: verb, una: article, sorpresa: noun, Amina: noun }
      clue: «Sorpresa» e «Amina» sono nomi. Che cosa li collega?
      clueMarks: [sorpresa, Amina]
      explanation: '«Per» collega «sorpresa» e «Amina»: dice chi riceve la sorpresa.'
      signs: { per: preposizione }
    - id: 206
      type: tapWord
      instruction: tap-preposition
      picture: frog
      prompt: La rana salta su una foglia.
      say: La rana salta su una foglia.
      options: [La, rana, salta, su, una, foglia]
      answer: su
      hint: link
      wrongHints: { La: article, rana: noun, salta: verb, una: article, foglia: noun }
      clue: «Una» è un articolo. Che cosa lega il verbo al luogo?
      clueMarks: [salta, una foglia]
      explanation: '«Su» collega «salta» e «una foglia»: dice dove salta la rana.'
      signs: { su: preposizione }
    - id: 207
      type: tapWord
      instruction: tap-preposition
      picture: hedgehog
      prompt: Il riccio dorme tra i cespugli.
      say: Il riccio dorme tra i cespugli.
      options: [Il, riccio, dorme, tra, i, cespugli]
      answer: tra
      hint: link
      wrongHints: { Il: article, riccio: noun, dorme: verb, i: article, cespugli: noun }
      clue: «I» è un articolo. Che cosa lega il verbo al luogo?
      clueMarks: [dorme, i cespugli]
      explanation: '«Tra» collega «dorme» e «i cespugli»: dice dove dorme il riccio.'
      signs: { tra: preposizione }
    - id: 208
      type: tapWord
      instruction: tap-prepositions
      prompt: Torno da scuola con Pietro.
      options: [Torno, da, scuola, con, Pietro]
      answer: [da, con]
      hint: two-links
      wrongHints: { Torno: verb, scuola: noun, Pietro: noun }
      clue: Che cosa lega il verbo al luogo? E alla persona?
      clueMarks: [scuola, Pietro]
      explanation: «Da» collega «torno» e «scuola». «Con» collega «torno» e «Pietro».
      signs: { da: preposizione, con: preposizione }
    - id: 209
      type: tapWord
      instruction: tap-prepositions
      prompt: Il papà di Yara lavora in ospedale.
      options: [Il, papà, di, Yara, lavora, in, ospedale]
      answer: [di, in]
      hint: two-links
      wrongHints: { Il: article, papà: noun, Yara: noun, lavora: verb, ospedale: noun }
      clue: Che cosa lega «papà» e «Yara»? Che cosa lega il verbo al luogo?
      clueMarks: [Yara, ospedale]
      explanation: «Di» collega «papà» e «Yara». «In» collega «lavora» e «ospedale».
      signs: { di: preposizione, in: preposizione }
    - id: 210
      type: choice
      instruction: choose-sentence
      prompt: In quale frase c'è una preposizione?
      options: [Aspetto il treno., Viaggio in treno., Vedo un treno.]
      answer: Viaggio in treno.
      hint: middle-word
      wrongHints: { Aspetto il treno.: article, Vedo un treno.: article }
      clue: '«Il treno» diventa «i treni». Quale parola breve non cambia mai?'
      clueMarks: [il, <in> treno, un]
      explanation: '«In» collega «viaggio» e «treno»: è una preposizione. «Il» e «un» sono articoli.'
      signs: { <in> treno: preposizione, il: articolo, un: articolo }
    - id: 211
      type: choice
      instruction: choose-sentence
      prompt: Quale frase contiene una preposizione?
      options: [Vado da Sara., Saluto le amiche., Chiamo la zia.]
      answer: Vado da Sara.
      hint: middle-word
      wrongHints: { Chiamo la zia.: article, Saluto le amiche.: article }
      clue: '«La zia» diventa «le zie». Quale parola breve non cambia mai?'
      clueMarks: [da, le, la]
      explanation: '«Da» collega «vado» e «Sara»: è una preposizione. «La» e «le» sono articoli.'
      signs: { da: preposizione, le: articolo }
    - id: 212
      type: choice
      instruction: choose-sentence
      prompt: Cerca la frase con una preposizione.
      options: [Parto fra poco., Prendo una borsa., Preparo lo zaino.]
      answer: Parto fra poco.
      hint: middle-word
      wrongHints: { Preparo lo zaino.: article, Prendo una borsa.: article }
      clue: '«Lo zaino» diventa «gli zaini». Quale parola breve non cambia mai?'
      clueMarks: [fra, <una> borsa, lo]
      explanation: '«Fra» collega «parto» e «poco»: è una preposizione. «Lo» e «una» sono articoli.'
      signs: { fra: preposizione, lo: articolo }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-preposition
      prompt: Taglio il foglio ___ le forbici.
      options: [per, con, da]
      answer: con
      hint: try-each
      wrongHints: { per: per, da: da }
      clue: Le forbici sono lo strumento che uso per tagliare.
      clueMarks: [Taglio, le forbici]
      explanation: Taglio con le forbici. «Con» dice quale strumento uso.
      signs: { con: preposizione }
    - id: 302
      type: gapDrag
      instruction: gap-preposition
      prompt: Il fratello ___ Marta si chiama Ivan.
      options: [da, in, di]
      answer: di
      hint: try-each
      wrongHints: { da: da, in: in }
      clue: 'Marta ha un fratello. Quale parola dice che è il suo?'
      clueMarks: [fratello, Marta]
      explanation: 'Il fratello di chi? Di Marta: «di» collega «fratello» e «Marta».'
      signs: { di: preposizione }
    - id: 303
      type: gapDrag
      instruction: gap-preposition
      prompt: Torino è lontana ___ Bari.
      options: [da, con, di]
      answer: da
      hint: try-each
      wrongHints: { di: di, con: con }
      clue: 'Misuro la distanza: Bari è il punto di partenza.'
      clueMarks: [lontana, Bari]
      explanation: Lontana da Bari. «Da» indica il punto da cui misuri la distanza.
      signs: { da: preposizione }
    - id: 304
      type: gapDrag
      instruction: gap-preposition
      prompt: Grazie ___ il tuo aiuto!
      options: [da, per, con]
      answer: per
      hint: try-each
      wrongHints: { con: con, da: da }
      clue: Ti ringrazio, e il motivo è il tuo aiuto. Quale parola lo dice?
      clueMarks: [Grazie, aiuto]
      explanation: Grazie per il tuo aiuto. «Per» dice il motivo per cui ringrazio.
      signs: { per: preposizione }
    - id: 305
      type: gapDrag
      instruction: gap-preposition
      prompt: Leo è seduto ___ Sara e Omar.
      options: [a, tra, di]
      answer: tra
      hint: try-each
      wrongHints: { di: di }
      clue: Leo ha Sara da un lato e Omar dall'altro.
      clueMarks: [Sara, Omar]
      explanation: Leo è seduto tra Sara e Omar. «Tra» vuol dire «in mezzo a».
      signs: { tra: preposizione }
    - id: 306
      type: gapDrag
      instruction: gap-preposition
      picture: bird
      prompt: Il merlo si posa ___ un ramo.
      say: Il merlo si posa ___ un ramo.
      options: [di, da, su]
      answer: su
      hint: try-each
      wrongHints: { di: di, da: da }
      clue: Sta sopra il ramo. Quale parola vuol dire «sopra»?
      clueMarks: [si posa, un ramo]
      explanation: Si posa su un ramo. «Su» vuol dire «sopra».
      signs: { su: preposizione }
    - id: 307
      type: gapDrag
      instruction: gap-preposition
      picture: mountain
      prompt: Domenica andiamo ___ montagna.
      say: Domenica andiamo ___ montagna.
      options: [da, in, con]
      answer: in
      hint: try-each
      wrongHints: { da: da, con: con }
      clue: La montagna è il posto dove arriviamo.
      clueMarks: [andiamo, montagna]
      explanation: Andiamo in montagna. «In» dice dove andiamo.
      signs: { in: preposizione }
    - id: 308
      type: gapDrag
      instruction: gap-preposition
      prompt: Stasera telefono ___ mia cugina.
      options: [di, a, in]
      answer: a
      hint: try-each
      wrongHints: { di: di, in: in }
      clue: Mia cugina riceve la chiamata. Quale parola lo dice?
      clueMarks: [telefono, mia cugina]
      explanation: Telefono a mia cugina. «A» dice chi riceve la telefonata.
      signs: { a: preposizione }
    - id: 309
      type: choice
      instruction: choose-sentence
      prompt: Ada e Leo parlano insieme. Quale frase lo dice?
      options: [Ada parla per Leo., Ada parla di Leo., Ada parla con Leo.]
      answer: Ada parla con Leo.
      hint: meaning
      wrongHints: { Ada parla di Leo.: di, Ada parla per Leo.: instead }
      clue: '«Per», «di», «con»: quale vuol dire «insieme a»?'
      clueMarks: [insieme]
      explanation: Ada parla con Leo. «Con» vuol dire «insieme a».
      signs: { con: preposizione }
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: Sara deve ricevere un pacco. Quale frase lo dice?
      options: [Il pacco è per Sara., Il pacco parte da Sara.]
      answer: Il pacco è per Sara.
      hint: meaning
      wrongHints: { Il pacco parte da Sara.: da }
      clue: Il pacco arriva a Sara. Lo dice «da» oppure «per»?
      clueMarks: [ricevere]
      explanation: Il pacco è per Sara. «Per» dice chi lo deve ricevere.
      signs: { per: preposizione }
    - id: 311
      type: choice
      instruction: choose-sentence
      prompt: Il viaggio comincia a Roma. Quale frase lo dice?
      options: [Il treno parte da Roma., Il treno parte per Roma.]
      answer: Il treno parte da Roma.
      hint: meaning
      wrongHints: { Il treno parte per Roma.: per }
      clue: Roma è la partenza, non l'arrivo. «Da» o «per»?
      clueMarks: [comincia]
      explanation: Il treno parte da Roma. «Da» dice il punto di partenza.
      signs: { da: preposizione }
    - id: 312
      type: choice
      instruction: choose-sentence
      prompt: La bici appartiene a Omar. Quale frase lo dice?
      options: [Porto la bici di Omar., Porto la bici da Omar., Porto la bici con Omar.]
      answer: Porto la bici di Omar.
      hint: meaning
      wrongHints: { Porto la bici da Omar.: da, Porto la bici con Omar.: con }
      clue: '«Di», «da», «con»: quale dice chi possiede la bici?'
      clueMarks: [appartiene]
      explanation: La bici di Omar. «Di» dice a chi appartiene la bici.
      signs: { di: preposizione }
