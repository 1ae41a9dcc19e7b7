title: Le famiglie di parole
order: 6
picture: deciduous-tree
rule: Le parole di una famiglia nascono dalla stessa parola di base. Hanno la stessa radice e significati collegati. Le lettere uguali, da sole, non bastano.
example: Mare, marinaio e marea sono una famiglia. Marito no.
instructions:
  choose-base: Tocca la parola di base.
  choose-outsider: Tocca la parola di un'altra famiglia.
  choose-relative: Tocca la parola della stessa famiglia.
  tap-family: Tocca le due parole della stessa famiglia.
  sort-families: Metti ogni parola nella sua famiglia.
hints:
  find-root: Cerca la radice, cioè il pezzo che resta uguale in tutta la famiglia.
  derived: Questa parola ha un pezzo aggiunto. La parola di base è quella da cui nasce.
  same-topic: Parlare di cose vicine non basta. In una famiglia serve anche la stessa radice.
  has-root: Questa parola ha la stessa radice di altre. Confronta le lettere una per una.
  explain: 'Controlla due cose: la radice è la stessa? Il significato è collegato?'
  look-alike: Le lettere simili non bastano. Anche il significato deve essere collegato.
  linked: Questa parola ha un significato collegato. Cerca quella che ha solo lettere simili.
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-base
      prompt: Da quale parola nasce «fioraio»?
      options: [fiore, fiorito, vaso]
      answer: fiore
      hint: find-root
      wrongHints: { fiorito: derived, vaso: same-topic }
      explanation: 'Il fioraio vende i fiori: «fioraio» nasce da «fiore».'
    - id: 102
      type: choice
      instruction: choose-base
      prompt: Da quale parola nascono «dentista» e «dentifricio»?
      options: [dentiera, dente, bocca]
      answer: dente
      hint: find-root
      wrongHints: { dentiera: derived, bocca: same-topic }
      explanation: '«Dentista» e «dentifricio» hanno la radice di «dente».'
    - id: 103
      type: sort
      instruction: sort-families
      prompt: Da «latte» o da «carta»?
      groups: [latte, carta]
      options: [lattaio, cartoleria, cartolina, latteria]
      answer: [lattaio, latteria]
      hint: find-root
      explanation: '«Lattaio» e «latteria» nascono da «latte». «Cartolina» e «cartoleria» da «carta».'
    - id: 104
      type: choice
      instruction: choose-base
      prompt: Da quale parola nasce «libreria»?
      options: [scaffale, libretto, libro]
      answer: libro
      hint: find-root
      wrongHints: { scaffale: same-topic, libretto: derived }
      explanation: 'In una libreria ci sono i libri: la parola di base è «libro».'
    - id: 105
      type: trueFalse
      instruction: true-false
      prompt: '«Nevicata» nasce dalla parola «neve».'
      answer: Vero
      hint: find-root
      explanation: 'In una nevicata cade la neve: le due parole hanno la stessa radice.'
    - id: 106
      type: choice
      instruction: choose-base
      prompt: Da quale parola nasce «orologiaio»?
      options: [orologeria, orologio, lancetta]
      answer: orologio
      hint: find-root
      wrongHints: { orologeria: derived, lancetta: same-topic }
      explanation: "L'orologiaio ripara gli orologi: la parola di base è «orologio»."
    - id: 107
      type: sort
      instruction: sort-families
      prompt: Da «campana» o da «scarpa»?
      groups: [campana, scarpa]
      options: [campanile, scarpiera, scarpetta, scarpone]
      answer: [campanile]
      hint: find-root
      explanation: '«Campanile» nasce da «campana». Le altre tre parole nascono da «scarpa».'
    - id: 108
      type: choice
      instruction: choose-base
      prompt: Da quale parola nasce «ventaglio»?
      options: [vento, aria, ventoso]
      answer: vento
      hint: find-root
      wrongHints: { aria: same-topic, ventoso: derived }
      explanation: 'Il ventaglio serve a fare vento: la parola di base è «vento».'
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: '«Zuccheriera» nasce dalla parola «dolce».'
      answer: Falso
      hint: find-root
      explanation: 'La zuccheriera contiene lo zucchero: la parola di base è «zucchero».'
    - id: 110
      type: choice
      instruction: choose-base
      prompt: Da quale parola nascono «fruttivendolo» e «frutteto»?
      options: [fruttiera, albero, frutto]
      answer: frutto
      hint: find-root
      wrongHints: { fruttiera: derived, albero: same-topic }
      explanation: '«Fruttivendolo» e «frutteto» hanno la radice di «frutto».'
    - id: 111
      type: sort
      instruction: sort-families
      prompt: Da «pane» o da «acqua»?
      groups: [pane, acqua]
      options: [panetteria, panino, panettiere, acquario]
      answer: [panetteria, panino, panettiere]
      hint: find-root
      explanation: '«Acquario» nasce da «acqua». Le altre tre parole nascono da «pane».'
    - id: 112
      type: choice
      instruction: choose-base
      prompt: Da quale parola nasce «insaponare»?
      options: [saponetta, sapone, schiuma]
      answer: sapone
      hint: find-root
      wrongHints: { saponetta: derived, schiuma: same-topic }
      explanation: 'Insaponare vuol dire coprire di sapone: la parola di base è «sapone».'
  2:
    - id: 201
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «pesce».
      options: [pescatore, pescheria, barca, peschereccio]
      answer: barca
      hint: find-root
      wrongHints: { pescatore: has-root, pescheria: has-root, peschereccio: has-root }
      explanation: "«Barca» ha un'altra radice. Le altre tre parole sono della famiglia di «pesce»."
    - id: 202
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «gioco».
      options: [giocattolo, bambola, giocatore, giocare]
      answer: bambola
      hint: find-root
      wrongHints: { giocattolo: has-root, giocatore: has-root, giocare: has-root }
      explanation: Con la bambola si gioca, ma «bambola» non ha la radice di «gioco».
    - id: 203
      type: tapWord
      instruction: tap-family
      prompt: Il giardiniere pianta le rose in giardino.
      options: [Il, giardiniere, pianta, le, rose, in, giardino]
      answer: [giardiniere, giardino]
      hint: find-root
      wrongHints: { pianta: same-topic, rose: same-topic }
      explanation: '«Giardiniere» nasce da «giardino»: hanno la stessa radice.'
    - id: 204
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «terra».
      options: [fango, terreno, atterrare, sotterraneo]
      answer: fango
      hint: find-root
      wrongHints: { terreno: has-root, atterrare: has-root, sotterraneo: has-root }
      explanation: "«Terreno», «atterrare» e «sotterraneo» nascono da «terra». «Fango» ha un'altra radice."
    - id: 205
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «sale».
      options: [saliera, salato, salare, pepe]
      answer: pepe
      hint: find-root
      wrongHints: { saliera: has-root, salato: has-root, salare: has-root }
      explanation: Il pepe sta spesso vicino al sale, ma «pepe» ha un'altra radice.
    - id: 206
      type: tapWord
      instruction: tap-family
      prompt: La pizzaiola mette la pizza nel forno.
      options: [La, pizzaiola, mette, la, pizza, nel, forno]
      answer: [pizzaiola, pizza]
      hint: find-root
      wrongHints: { forno: same-topic }
      explanation: "«Pizzaiola» nasce da «pizza». «Forno» è di un'altra famiglia."
    - id: 207
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «musica».
      options: [musicista, musicale, canzone, musicare]
      answer: canzone
      hint: find-root
      wrongHints: { musicista: has-root, musicale: has-root, musicare: has-root }
      explanation: Una canzone è fatta di musica, ma «canzone» ha un'altra radice.
    - id: 208
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «notte».
      options: [nottata, buio, notturno, pernottare]
      answer: buio
      hint: find-root
      wrongHints: { nottata: has-root, notturno: has-root, pernottare: has-root }
      explanation: '«Nottata», «notturno» e «pernottare» hanno la radice di «notte». «Buio» no.'
    - id: 209
      type: tapWord
      instruction: tap-family
      prompt: La sciatrice scende sulla neve con gli sci.
      options: [La, sciatrice, scende, sulla, neve, con, gli, sci]
      answer: [sciatrice, sci]
      hint: find-root
      wrongHints: { neve: same-topic }
      explanation: "«Sciatrice» è della famiglia di «sci». «Neve» ha un'altra radice."
    - id: 210
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «occhio».
      options: [palpebra, occhiali, occhiata, adocchiare]
      answer: palpebra
      hint: find-root
      wrongHints: { occhiali: has-root, occhiata: has-root, adocchiare: has-root }
      explanation: La palpebra protegge l'occhio, ma «palpebra» ha un'altra radice.
    - id: 211
      type: tapWord
      instruction: tap-family
      prompt: I nuotatori vanno in piscina per nuotare.
      options: [I, nuotatori, vanno, in, piscina, per, nuotare]
      answer: [nuotatori, nuotare]
      hint: find-root
      wrongHints: { piscina: same-topic }
      explanation: "«Nuotatori» nasce da «nuotare». «Piscina» è di un'altra famiglia."
    - id: 212
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «barba».
      options: [barbiere, barbuto, sbarbare, rasoio]
      answer: rasoio
      hint: find-root
      wrongHints: { barbiere: has-root, barbuto: has-root, sbarbare: has-root }
      explanation: Il rasoio taglia la barba, ma «rasoio» ha un'altra radice.
  3:
    - id: 301
      type: choice
      instruction: choose-relative
      prompt: mare
      options: [marito, marinaio, martello, spiaggia]
      answer: marinaio
      hint: explain
      wrongHints: { marito: look-alike, martello: look-alike, spiaggia: same-topic }
      explanation: Il marinaio lavora in mare. «Marito» e «martello» hanno solo lettere simili.
    - id: 302
      type: sort
      instruction: sort-cards
      prompt: Sono della famiglia di «cane»?
      groups: [Stessa famiglia, Altra famiglia]
      options: [canino, canzone, canile, candela]
      answer: [canino, canile]
      hint: explain
      wrongHints: { canzone: look-alike, candela: look-alike }
      explanation: '«Canile» e «canino» nascono da «cane». «Candela» e «canzone» somigliano soltanto.'
    - id: 303
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «sole».
      options: [solare, soleggiato, soldato, assolato]
      answer: soldato
      hint: explain
      wrongHints: { solare: linked, soleggiato: linked, assolato: linked }
      explanation: '«Soldato» comincia come «sole», ma il suo significato non è collegato.'
    - id: 304
      type: trueFalse
      instruction: true-false
      prompt: '«Mattone» è della famiglia di «mattina».'
      answer: Falso
      hint: explain
      explanation: 'Il mattone serve a costruire: con «mattina» ha solo alcune lettere uguali.'
    - id: 305
      type: choice
      instruction: choose-relative
      prompt: latte
      options: [lato, lettera, allattare, formaggio]
      answer: allattare
      hint: explain
      wrongHints: { lato: look-alike, lettera: look-alike, formaggio: same-topic }
      explanation: 'Allattare vuol dire dare il latte: radice e significato sono collegati.'
    - id: 306
      type: sort
      instruction: sort-cards
      prompt: Sono della famiglia di «pane»?
      groups: [Stessa famiglia, Altra famiglia]
      options: [pantaloni, impanare, pantera, panchina]
      answer: [impanare]
      hint: explain
      wrongHints: { pantaloni: look-alike, pantera: look-alike, panchina: look-alike }
      explanation: Impanare è coprire di pane grattugiato. Le altre parole somigliano soltanto.
    - id: 307
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «cavallo».
      options: [cavalcare, cavolo, cavaliere, cavallerizza]
      answer: cavolo
      hint: explain
      wrongHints: { cavalcare: linked, cavaliere: linked, cavallerizza: linked }
      explanation: 'Il cavolo è una verdura: con «cavallo» ha solo alcune lettere uguali.'
    - id: 308
      type: trueFalse
      instruction: true-false
      prompt: '«Imbottigliare» è della famiglia di «bottiglia».'
      answer: Vero
      hint: explain
      explanation: 'Imbottigliare vuol dire mettere in bottiglia: le due parole sono collegate.'
    - id: 309
      type: choice
      instruction: choose-relative
      prompt: mano
      options: [maniglia, mandorla, mangiare, dito]
      answer: maniglia
      hint: explain
      wrongHints: { mandorla: look-alike, mangiare: look-alike, dito: same-topic }
      explanation: La maniglia si prende con la mano. «Mandorla» e «mangiare» somigliano soltanto.
    - id: 310
      type: sort
      instruction: sort-cards
      prompt: Sono della famiglia di «corpo»?
      groups: [Stessa famiglia, Altra famiglia]
      options: [corvo, corpicino, corporatura, corporeo]
      answer: [corpicino, corporatura, corporeo]
      hint: explain
      wrongHints: { corvo: look-alike }
      explanation: '«Corvo» ha solo alcune lettere uguali. Le altre parole parlano del corpo.'
    - id: 311
      type: choice
      instruction: choose-outsider
      prompt: Tre parole sono della famiglia di «fumo».
      options: [fumare, affumicato, fumoso, fiume]
      answer: fiume
      hint: explain
      wrongHints: { fumare: linked, affumicato: linked, fumoso: linked }
      explanation: "Il fiume è fatto d'acqua: con «fumo» ha solo alcune lettere uguali."
    - id: 312
      type: choice
      instruction: choose-relative
      prompt: monte
      options: [mondo, moneta, montagna, vetta]
      answer: montagna
      hint: explain
      wrongHints: { mondo: look-alike, moneta: look-alike, vetta: same-topic }
      explanation: '«Montagna» nasce da «monte»: radice e significato sono collegati.'
