title: Le famiglie di parole
order: 8
picture: deciduous-tree
restsOn: [g3-altered, g4-synonyms]
rule: Le parole di una famiglia nascono dalla stessa parola di base. Hanno la stessa radice e significati collegati. Le lettere uguali, da sole, non bastano.
instructions:
  choose-base: Tocca la parola di base.
  choose-outsider: Tocca la parola di un'altra famiglia.
  choose-relative: Tocca la parola della stessa famiglia.
  tap-family: Tocca le due parole della stessa famiglia.
  sort-families: Metti ogni parola nella sua famiglia.
hints:
  find-root: Cerca la radice, cioè il pezzo che resta uguale in tutta la famiglia.
  derived: Anche questa parola ha un pezzo aggiunto. Cerca quella da cui nascono le altre.
  same-topic: 'Un significato vicino non basta: le parole di una famiglia hanno la stessa radice.'
  has-root: Questa parola ha la stessa radice di altre. Confronta le lettere una per una.
  explain: 'Controlla due cose: la radice è la stessa? Il significato è collegato?'
  look-alike: Le lettere simili non bastano. Anche il significato deve essere collegato.
  linked: Questa parola ha un significato collegato. Cerca quella che ha solo lettere simili.
  find-base: Cerca le parole con la stessa radice. Quale non ha pezzi aggiunti?
  root-in-each: Trova la radice della parola tra virgolette. Scarta le risposte con quella radice.
  find-pair: Cerca due parole con la stessa radice e con un significato collegato.
lessons:
  1:
    schema:
      - picture: seedling
        term: Radice
        test: È il pezzo che resta uguale in tutta la famiglia.
        example: <gelat>o, <gelat>aio, <gelat>eria
        say: Radice. È il pezzo che resta uguale in tutta la famiglia. Gelato, gelataio, gelateria.
      - picture: deciduous-tree
        term: Parola di base
        test: Ha la radice, senza pezzi aggiunti. Da lei nascono le altre.
        example: Il gelataio vende il <gelato>.
    steps:
      - lapis: Da quale parola nasce «giornalaio»? Tolgo il pezzo aggiunto.
        show: giornal<aio>
        picture: newspaper
        silent: yes
      - lapis: Resta la radice. La ritrovo in «giornale», ma non in «edicola».
        show: "<giornal>aio\n<giornal>e\nedicola"
        picture: newspaper
        silent: yes
      - lapis: 'Il giornalaio vende il giornale: «giornale» è la parola di base.'
        show: 'Il giornalaio vende

          il <giornale:nome>.'
        picture: newspaper
        silent: yes
    practice:
      lapis: 'Ora prova tu. Nella caffettiera si fa il caffè: tocca «caffè».'
      type: choice
      prompt: Da quale parola nasce «caffettiera»?
      look: [caffettiera]
      options: [tazza, caffè, caffetteria]
      answer: caffè
      explanation: 'Nella caffettiera si fa il caffè: la parola di base è «caffè».'
      signs: { caffè: nome }
  2:
    schema:
      - picture: seedling
        term: Stessa famiglia
        test: Trovi la stessa radice, anche in mezzo alla parola?
        example: <color>e, <color>are, s<color>ito
      - picture: cross-mark
        term: Altra famiglia
        test: Il significato è vicino, ma la radice non c'è.
        example: <color>e, pennello
    steps:
      - lapis: Quale parola non è della famiglia di «neve»? Cerco la radice.
        show: "<nev>e\nnevicare, innevato, slitta"
        aloud: Neve. Nevicare, innevato, slitta.
      - lapis: La trovo all'inizio di «nevicare» e in mezzo a «innevato».
        show: '<nev>e

          <nev>icare, in<nev>ato, slitta'
        silent: yes
      - lapis: "La slitta va sulla neve, ma non ha la radice: è di un'altra famiglia."
        show: "neve\nnevicare, innevato, <slitta>"
        silent: yes
    practice:
      lapis: 'Ora prova tu. Una parola non ha la radice di «dente»: tocca «lingua».'
      type: choice
      prompt: Due parole sono della famiglia di «dente».
      look: [dente]
      options: [dentista, lingua, addentare]
      answer: lingua
      explanation: «Dentista» e «addentare» hanno la radice di «dente». «Lingua» no.
  3:
    schema:
      - picture: check-mark-button
        term: Stessa famiglia
        test: Ha la radice, e puoi spiegarla con la parola di base.
        example: Il <port>iere sta alla <port>a.
      - picture: cross-mark
        term: Solo lettere simili
        test: Non riesci a spiegarla con la parola di base.
        example: Il <pol>so non c'entra con il <pol>lo.
      - picture: link
        term: Solo significato vicino
        test: Il significato è vicino, ma la radice non c'è.
        example: Il cancello non ha la radice di <port>a.
    steps:
      - lapis: Queste parole cominciano come «burro». Sono della sua famiglia?
        show: "<burr>o\n<burr>oso, <burr>one"
        picture: butter
        aloud: Burro. Burroso, burrone.
      - lapis: 'Provo a spiegarle. «Burroso» vuol dire pieno di burro: sì!'
        show: "burroso:\npieno di <burro>"
        picture: butter
        silent: yes
      - lapis: 'Il burrone non è un grande burro. Ha solo lettere simili: altra famiglia.'
        show: "burrone:\nun <precipizio>"
        picture: butter
        silent: yes
    practice:
      lapis: 'Ora prova tu. Il pollaio è la casa del pollo: tocca «pollaio».'
      type: choice
      prompt: Quale parola è della famiglia di «pollo»?
      look: [pollo]
      options: [pollice, pollaio, uovo]
      answer: pollaio
      explanation: Il pollaio è la casa del pollo. «Pollice» ha solo lettere simili.
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-base
      prompt: Da quale parola nasce «fioraio»?
      look: [fioraio]
      options: [fiore, fiorito, vaso]
      answer: fiore
      hint: find-base
      wrongHints: { fiorito: derived, vaso: same-topic }
      clue: La radice è «fior». Quale parola aggiunge solo una vocale?
      clueMarks: [<fior>aio]
      explanation: 'Il fioraio vende i fiori: «fioraio» nasce da «fiore».'
      signs: { fiore: nome }
    - id: 102
      type: choice
      instruction: choose-base
      prompt: Da quale parola nascono «dentista» e «dentifricio»?
      look: [dentista, dentifricio]
      options: [dentiera, dente, bocca]
      answer: dente
      hint: find-base
      wrongHints: { dentiera: derived, bocca: same-topic }
      clue: La radice è «dent». Quale parola aggiunge solo una vocale?
      clueMarks: [<dent>ista, <dent>ifricio]
      explanation: '«Dentista» e «dentifricio» hanno la radice di «dente».'
      signs: { dente: nome }
    - id: 103
      type: sort
      instruction: sort-families
      prompt: Da «latte» o da «carta»?
      groups: [latte, carta]
      options: [lattaio, cartoleria, cartolina, latteria]
      answer: [lattaio, latteria]
      hint: find-root
      clue: 'Togli «-aio» da «lattaio»: quale radice resta?'
      clueMarks: [<latt>aio]
      explanation: «Lattaio» e «latteria» hanno la radice di «latte». Le altre hanno quella di «carta».
    - id: 104
      type: choice
      instruction: choose-base
      prompt: Da quale parola nasce «libreria»?
      look: [libreria]
      options: [scaffale, libretto, libro]
      answer: libro
      hint: find-base
      wrongHints: { scaffale: same-topic, libretto: derived }
      clue: La radice è «libr». Quale parola aggiunge solo una vocale?
      clueMarks: [<libr>eria]
      explanation: 'In una libreria ci sono i libri: la parola di base è «libro».'
      signs: { libro: nome }
    - id: 105
      type: trueFalse
      instruction: true-false
      prompt: '«Nevicata» nasce dalla parola «neve».'
      look: [Nevicata, neve]
      answer: Vero
      hint: explain
      clue: Che cosa cade in una nevicata? Ha la stessa radice?
      clueMarks: [<Nev>icata]
      explanation: 'In una nevicata cade la neve: le due parole hanno la stessa radice.'
      signs: { neve: nome }
    - id: 106
      type: choice
      instruction: choose-base
      prompt: Da quale parola nasce «orologiaio»?
      look: [orologiaio]
      options: [orologeria, orologio, lancetta]
      answer: orologio
      hint: find-base
      wrongHints: { orologeria: derived, lancetta: same-topic }
      clue: L'orologiaio prende il nome da ciò che ripara. Che cos'è?
      clueMarks: [<orolog>iaio]
      explanation: "L'orologiaio ripara gli orologi: la parola di base è «orologio»."
      signs: { orologio: nome }
    - id: 107
      type: sort
      instruction: sort-families
      prompt: Da «campana» o da «scarpa»?
      groups: [campana, scarpa]
      options: [campanile, scarpiera, scarpetta, scarpone]
      answer: [campanile]
      hint: find-root
      clue: Che cosa c'è nel campanile? E nella scarpiera?
      clueMarks: [<campan>ile, <scarp>iera]
      explanation: '«Campanile» ha la radice di «campana». Le altre tre hanno «scarp», come «scarpa».'
    - id: 108
      type: choice
      instruction: choose-base
      prompt: Da quale parola nasce «ventaglio»?
      look: [ventaglio]
      options: [vento, aria, ventoso]
      answer: vento
      hint: find-base
      wrongHints: { aria: same-topic, ventoso: derived }
      clue: La radice è «vent». Quale parola aggiunge solo una vocale?
      clueMarks: [<vent>aglio]
      explanation: 'Il ventaglio serve a fare vento: la parola di base è «vento».'
      signs: { vento: nome }
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: '«Zuccheriera» nasce dalla parola «dolce».'
      look: [Zuccheriera, dolce]
      answer: Falso
      hint: explain
      clue: Dentro «zuccheriera» trovi la radice di «dolce»?
      clueMarks: [<Zuccher>iera]
      explanation: 'La zuccheriera contiene lo zucchero: la parola di base è «zucchero».'
      signs: { Zuccheriera: nome }
    - id: 110
      type: choice
      instruction: choose-base
      prompt: Da quale parola nascono «fruttivendolo» e «frutteto»?
      look: [fruttivendolo, frutteto]
      options: [fruttiera, albero, frutto]
      answer: frutto
      hint: find-base
      wrongHints: { fruttiera: derived, albero: same-topic }
      clue: La radice è «frutt». Quale parola aggiunge solo una vocale?
      clueMarks: [<frutt>ivendolo, <frutt>eto]
      explanation: 'Togli i pezzi aggiunti a «fruttivendolo» e «frutteto»: resta la radice di «frutto».'
      signs: { frutto: nome }
    - id: 111
      type: sort
      instruction: sort-families
      prompt: Da «pane» o da «acqua»?
      groups: [pane, acqua]
      options: [panetteria, panino, panettiere, acquario]
      answer: [panetteria, panino, panettiere]
      hint: find-root
      clue: Che cosa c'è in un acquario? E in una panetteria?
      clueMarks: [<acqu>ario, <pan>etteria]
      explanation: '«Acquario» ha la radice di «acqua». Le altre tre hanno «pan», come «pane».'
    - id: 112
      type: choice
      instruction: choose-base
      prompt: Da quale parola nasce «insaponare»?
      look: [insaponare]
      options: [saponetta, sapone, schiuma]
      answer: sapone
      hint: find-base
      wrongHints: { saponetta: derived, schiuma: same-topic }
      clue: La radice è «sapon». Quale parola aggiunge solo una vocale?
      clueMarks: [in<sapon>are]
      explanation: 'Insaponare vuol dire coprire di sapone: la parola di base è «sapone».'
      signs: { sapone: nome }
  2:
    - id: 201
      type: choice
      instruction: choose-outsider
      picture: fish
      prompt: Tre parole sono della famiglia di «pesce».
      say: Tre parole sono della famiglia di «pesce».
      look: [pesce]
      options: [pescatore, pescheria, barca, peschereccio]
      answer: barca
      hint: root-in-each
      wrongHints: { pescatore: has-root, pescheria: has-root, peschereccio: has-root }
      clue: '«Pescatore» ha la radice di «pesce». In quale parola manca?'
      clueMarks: [<pesc>e]
      explanation: "«Barca» ha un'altra radice. Le altre tre parole sono della famiglia di «pesce»."
    - id: 202
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «gioco».
      look: [gioco]
      options: [giocattolo, bambola, giocatore, giocare]
      answer: bambola
      hint: root-in-each
      wrongHints: { giocattolo: has-root, giocatore: has-root, giocare: has-root }
      clue: '«Giocare» ha la radice di «gioco». In quale parola manca?'
      clueMarks: [<gioc>o]
      explanation: Con la bambola si gioca, ma «bambola» non ha la radice di «gioco».
    - id: 203
      type: tapWord
      instruction: tap-family
      picture: rose
      prompt: Il giardiniere pianta le rose in giardino.
      say: Il giardiniere pianta le rose in giardino.
      options: [Il, giardiniere, pianta, le, rose, in, giardino]
      answer: [giardiniere, giardino]
      hint: find-pair
      wrongHints: { pianta: same-topic, rose: same-topic }
      clue: «Libraio» nasce da «libro». Trovi una coppia così?
      explanation: '«Giardiniere» nasce da «giardino»: hanno la stessa radice.'
      signs: { giardiniere: nome, giardino: nome }
    - id: 204
      type: choice
      instruction: choose-outsider
      picture: globe-showing-europe-africa
      prompt: Tre parole sono della famiglia di «terra».
      say: Tre parole sono della famiglia di «terra».
      look: [terra]
      options: [fango, terreno, atterrare, sotterraneo]
      answer: fango
      hint: root-in-each
      wrongHints: { terreno: has-root, atterrare: has-root, sotterraneo: has-root }
      clue: La radice di «terra» può stare anche in mezzo. Dove manca?
      clueMarks: [<terr>a]
      explanation: "«Terreno», «atterrare» e «sotterraneo» nascono da «terra». «Fango» ha un'altra radice."
    - id: 205
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «sale».
      look: [sale]
      options: [saliera, salato, salare, pepe]
      answer: pepe
      hint: root-in-each
      wrongHints: { saliera: has-root, salato: has-root, salare: has-root }
      clue: '«Salato» ha la radice di «sale». In quale parola manca?'
      clueMarks: [<sal>e]
      explanation: Il pepe sta spesso vicino al sale, ma «pepe» ha un'altra radice.
    - id: 206
      type: tapWord
      instruction: tap-family
      prompt: La pizzaiola vende la pizza in piazza.
      options: [La, pizzaiola, vende, la, pizza, in, piazza]
      answer: [pizzaiola, pizza]
      hint: find-pair
      wrongHints: { piazza: look-alike }
      clue: '«Gelataia» nasce da «gelato». Trovi una coppia così?'
      explanation: '«Pizzaiola» nasce da «pizza». «Piazza» ha solo lettere simili.'
      signs: { pizzaiola: nome, pizza: nome }
    - id: 207
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «musica».
      look: [musica]
      options: [musicista, musicale, canzone, musicare]
      answer: canzone
      hint: root-in-each
      wrongHints: { musicista: has-root, musicale: has-root, musicare: has-root }
      clue: '«Musicale» ha la radice di «musica». In quale parola manca?'
      clueMarks: [<music>a]
      explanation: Una canzone è fatta di musica, ma «canzone» ha un'altra radice.
    - id: 208
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «notte».
      look: [notte]
      options: [nottata, buio, notturno, pernottare]
      answer: buio
      hint: root-in-each
      wrongHints: { nottata: has-root, notturno: has-root, pernottare: has-root }
      clue: La radice di «notte» può stare anche in mezzo. Dove manca?
      clueMarks: [<nott>e]
      explanation: '«Nottata», «notturno» e «pernottare» hanno la radice di «notte». «Buio» no.'
    - id: 209
      type: tapWord
      instruction: tap-family
      prompt: La sciatrice scende sulla neve con gli sci.
      options: [La, sciatrice, scende, sulla, neve, con, gli, sci]
      answer: [sciatrice, sci]
      hint: find-pair
      wrongHints: { scende: look-alike, neve: same-topic }
      clue: «Pattinatrice» viene da «pattini». Trovi una coppia così?
      explanation: "«Sciatrice» è della famiglia di «sci». «Neve» ha un'altra radice."
      signs: { sciatrice: nome, sci: nome }
    - id: 210
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «occhio».
      look: [occhio]
      options: [palpebra, occhiali, occhiata, adocchiare]
      answer: palpebra
      hint: root-in-each
      wrongHints: { occhiali: has-root, occhiata: has-root, adocchiare: has-root }
      clue: La radice di «occhio» può stare anche in mezzo. Dove manca?
      clueMarks: [<occhi>o]
      explanation: La palpebra protegge l'occhio, ma «palpebra» ha un'altra radice.
    - id: 211
      type: tapWord
      instruction: tap-family
      picture: person-swimming
      prompt: Ada nuota in piscina con nuovi nuotatori.
      say: Ada nuota in piscina con nuovi nuotatori.
      options: [Ada, nuota, in, piscina, con, nuovi, nuotatori]
      answer: [nuota, nuotatori]
      hint: find-pair
      wrongHints: { piscina: same-topic, nuovi: look-alike }
      clue: «Giocatori» viene da «gioca». Trovi una coppia così?
      explanation: «Nuota» e «nuotatori» hanno la stessa radice. «Nuovi» ha solo lettere simili.
      signs: { nuotatori: nome, nuota: verbo }
    - id: 212
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «barba».
      look: [barba]
      options: [barbiere, barbuto, sbarbare, rasoio]
      answer: rasoio
      hint: root-in-each
      wrongHints: { barbiere: has-root, barbuto: has-root, sbarbare: has-root }
      clue: La radice di «barba» può stare anche in mezzo. Dove manca?
      clueMarks: [<barb>a]
      explanation: Il rasoio taglia la barba, ma «rasoio» ha un'altra radice.
  3:
    - id: 301
      type: choice
      instruction: choose-relative
      picture: water-wave
      prompt: mare
      say: mare
      options: [marito, marinaio, martello, spiaggia]
      answer: marinaio
      hint: explain
      wrongHints: { marito: look-alike, martello: look-alike, spiaggia: same-topic }
      clue: "Tre parole cominciano come «mare». Quale c'entra con il mare?"
      clueMarks: [<mar>e]
      explanation: Il marinaio lavora in mare. «Marito» e «martello» hanno solo lettere simili.
    - id: 302
      type: sort
      instruction: sort-cards
      prompt: Sono della famiglia di «cane»?
      look: [cane]
      groups: [Stessa famiglia, Altra famiglia]
      options: [canino, canzone, canile, candela]
      answer: [canino, canile]
      hint: explain
      wrongHints: { canzone: look-alike, candela: look-alike }
      clue: Il canile c'entra con il cane? E la candela?
      clueMarks: [canile, candela]
      explanation: "«Canile» e «canino» c'entrano con il cane. Le altre parole hanno solo lettere simili."
    - id: 303
      type: choice
      instruction: choose-outsider
      picture: sun
      prompt: Tre parole sono della famiglia di «sole».
      say: Tre parole sono della famiglia di «sole».
      look: [sole]
      options: [solare, soleggiato, soldato, assolato]
      answer: soldato
      hint: explain
      wrongHints: { solare: linked, soleggiato: linked, assolato: linked }
      clue: '«Soleggiato» vuol dire pieno di sole. E le altre parole?'
      clueMarks: [sole]
      explanation: '«Soldato» comincia come «sole», ma il suo significato non è collegato.'
    - id: 304
      type: trueFalse
      instruction: true-false
      prompt: '«Mattone» è della famiglia di «mattina».'
      look: [Mattone, mattina]
      answer: Falso
      hint: explain
      clue: Per spiegare che cos'è un mattone serve «mattina»?
      clueMarks: [<Matt>one, <matt>ina]
      explanation: 'Il mattone serve a costruire: con «mattina» ha solo alcune lettere uguali.'
    - id: 305
      type: choice
      instruction: choose-relative
      prompt: latte
      options: [lato, lettera, allattare, formaggio]
      answer: allattare
      hint: explain
      wrongHints: { lato: look-alike, lettera: look-alike, formaggio: same-topic }
      clue: 'La radice di «latte» può stare anche in mezzo. Dove la trovi?'
      clueMarks: [<latt>e]
      explanation: 'Allattare vuol dire dare il latte: la radice è la stessa e il significato è collegato.'
    - id: 306
      type: sort
      instruction: sort-cards
      prompt: Sono della famiglia di «pane»?
      look: [pane]
      groups: [Stessa famiglia, Altra famiglia]
      options: [pantaloni, impanare, pantera, panchina]
      answer: [impanare]
      hint: explain
      wrongHints: { pantaloni: look-alike, pantera: look-alike, panchina: look-alike }
      clue: Per impanare serve il pane? E la pantera c'entra?
      clueMarks: [impanare, pantera]
      explanation: Impanare è coprire di pane grattugiato. Le altre parole hanno solo lettere simili.
    - id: 307
      type: choice
      instruction: choose-outsider
      picture: horse
      prompt: Tre parole sono della famiglia di «cavallo».
      say: Tre parole sono della famiglia di «cavallo».
      look: [cavallo]
      options: [cavalcare, cavolo, cavaliere, cavallerizza]
      answer: cavolo
      hint: explain
      wrongHints: { cavalcare: linked, cavaliere: linked, cavallerizza: linked }
      clue: Il cavaliere va a cavallo. Spiega così le altre parole.
      clueMarks: [cavallo]
      explanation: 'Il cavolo è una verdura: con «cavallo» ha solo alcune lettere uguali.'
    - id: 308
      type: trueFalse
      instruction: true-false
      prompt: '«Imbottigliare» è della famiglia di «bottiglia».'
      look: [Imbottigliare, bottiglia]
      answer: Vero
      hint: explain
      clue: Quando imbottigli l'acqua, dove la metti?
      clueMarks: [Im<bottigli>are]
      explanation: 'Imbottigliare vuol dire mettere in bottiglia: le due parole sono collegate.'
    - id: 309
      type: choice
      instruction: choose-relative
      prompt: mano
      options: [maniglia, mandorla, mangiare, dito]
      answer: maniglia
      hint: explain
      wrongHints: { mandorla: look-alike, mangiare: look-alike, dito: same-topic }
      clue: Tre parole hanno «man». Quale indica un oggetto fatto per la mano?
      clueMarks: [<man>o]
      explanation: La maniglia si prende con la mano. «Mandorla» e «mangiare» hanno solo lettere simili.
    - id: 310
      type: sort
      instruction: sort-cards
      prompt: Sono della famiglia di «corpo»?
      look: [corpo]
      groups: [Stessa famiglia, Altra famiglia]
      options: [corvo, corpicino, corporatura, corporeo]
      answer: [corpicino, corporatura, corporeo]
      hint: explain
      wrongHints: { corvo: look-alike }
      clue: Un corpicino è un piccolo corpo? E un corvo?
      clueMarks: [corpicino, corvo]
      explanation: '«Corvo» ha solo alcune lettere uguali. Le altre parole parlano del corpo.'
    - id: 311
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «fumo».
      look: [fumo]
      options: [fumare, affumicato, fumoso, fiume]
      answer: fiume
      hint: explain
      wrongHints: { fumare: linked, affumicato: linked, fumoso: linked }
      clue: '«Fumoso» vuol dire pieno di fumo. E le altre parole?'
      clueMarks: [fumo]
      explanation: "Il fiume è fatto d'acqua: con «fumo» ha solo alcune lettere uguali."
    - id: 312
      type: choice
      instruction: choose-relative
      prompt: monte
      options: [mondo, moneta, montagna, vetta]
      answer: montagna
      hint: explain
      wrongHints: { mondo: look-alike, moneta: look-alike, vetta: same-topic }
      clue: In «mondo» trovi la radice «mont»? Controlla anche le altre.
      clueMarks: [<mont>e]
      explanation: "«Montagna» ha la radice di «monte» e un significato collegato. «Vetta» ha un'altra radice."
