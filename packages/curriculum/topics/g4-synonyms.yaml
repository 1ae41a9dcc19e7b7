title: Sinonimi e contrari
order: 8
picture: balance-scale
rule: I sinonimi hanno un significato uguale o molto simile. I contrari hanno un significato opposto. Se una parola ha più significati, la frase dice qual è quello giusto.
example: «Contento» è un sinonimo di «felice». «Triste» è il suo contrario.
instructions:
  sort-pairs: Metti ogni coppia nel suo gruppo.
hints:
  think-opposite: Immagina quello che dice la parola. Poi immagina la situazione opposta.
  swap: Metti una parola al posto dell'altra in una frase. Il significato resta uguale?
  pairs: Guarda una coppia alla volta. Le due parole dicono la stessa cosa o cose opposte?
  is-similar: Questa parola ha un significato simile. Tu cerchi il significato opposto.
  is-opposite: Hai scelto un significato opposto. Tu cerchi un significato simile.
  unrelated: Questa parola parla di un'altra cosa. Rileggi la parola tra virgolette.
  context: La parola ha più significati. Guarda di chi o di che cosa parla la frase.
  other-sense: Questa parola va bene in altre frasi. Qui il significato è diverso.
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-word
      prompt: Qual è il contrario di «pieno»?
      options: [vuoto, colmo, largo]
      answer: vuoto
      hint: think-opposite
      wrongHints: { colmo: is-similar, largo: unrelated }
      explanation: Un bicchiere pieno ha tanta acqua, uno vuoto non ne ha. Sono contrari.
    - id: 102
      type: choice
      instruction: choose-word
      prompt: Qual è il contrario di «salire»?
      options: [arrampicarsi, correre, scendere]
      answer: scendere
      hint: think-opposite
      wrongHints: { arrampicarsi: is-similar, correre: unrelated }
      explanation: Chi sale va verso l'alto, chi scende va verso il basso. Sono contrari.
    - id: 103
      type: sort
      instruction: sort-pairs
      prompt: Le due parole sono contrarie o simili?
      groups: [Contrarie, Simili]
      options: ['caldo, freddo', 'calmo, tranquillo', 'bello, grazioso', 'aperto, chiuso']
      answer: ['caldo, freddo', 'aperto, chiuso']
      hint: pairs
      explanation: Caldo è l'opposto di freddo, aperto di chiuso. Le altre coppie hanno significati simili.
    - id: 104
      type: choice
      instruction: choose-word
      prompt: Qual è il contrario di «asciutto»?
      options: [bagnato, morbido, secco]
      answer: bagnato
      hint: think-opposite
      wrongHints: { secco: is-similar, morbido: unrelated }
      explanation: Un panno è asciutto prima della pioggia e bagnato dopo. Sono contrari.
    - id: 105
      type: gapDrag
      instruction: gap-word
      prompt: Il contrario di «vincere» è ___.
      options: [trionfare, perdere, giocare]
      answer: perdere
      hint: think-opposite
      wrongHints: { trionfare: is-similar, giocare: unrelated }
      explanation: In una partita una squadra vince e l'altra perde. «Vincere» e «perdere» sono contrari.
    - id: 106
      type: choice
      instruction: choose-word
      prompt: "La sciarpa è pulita.\nIl contrario di «pulita» è…"
      options: [lunga, lavata, sporca]
      answer: sporca
      hint: think-opposite
      wrongHints: { lavata: is-similar, lunga: unrelated }
      explanation: Una sciarpa pulita non ha macchie, una sporca sì. Sono contrari.
    - id: 107
      type: sort
      instruction: sort-pairs
      prompt: Il significato è contrario o simile?
      groups: [Contrario, Simile]
      options: ['lungo, corto', 'gridare, urlare', 'giorno, notte', 'entrare, uscire']
      answer: ['giorno, notte', 'entrare, uscire', 'lungo, corto']
      hint: pairs
      explanation: Solo «gridare» e «urlare» dicono la stessa cosa. Le altre coppie sono di contrari.
    - id: 108
      type: choice
      instruction: choose-word
      prompt: Quale parola è il contrario di «silenzio»?
      options: [rumore, quiete, buio]
      answer: rumore
      hint: think-opposite
      wrongHints: { quiete: is-similar, buio: unrelated }
      explanation: Nel silenzio non si sente nulla, nel rumore si sentono tanti suoni. Sono contrari.
    - id: 109
      type: gapDrag
      instruction: gap-word
      prompt: '«Accendere» è il contrario di ___.'
      options: [illuminare, pulire, spegnere]
      answer: spegnere
      hint: think-opposite
      wrongHints: { illuminare: is-similar, pulire: unrelated }
      explanation: Se accendi la lampada c'è luce, se la spegni la luce va via. Sono contrari.
    - id: 110
      type: choice
      instruction: choose-word
      prompt: "Il bus arriva presto.\nIl contrario di «presto» è…"
      options: [spesso, subito, tardi]
      answer: tardi
      hint: think-opposite
      wrongHints: { subito: is-similar, spesso: unrelated }
      explanation: Chi arriva presto è in anticipo, chi arriva tardi è in ritardo. Sono contrari.
    - id: 111
      type: sort
      instruction: sort-pairs
      prompt: Contrari o parole simili?
      groups: [Contrari, Simili]
      options: ['saltare, balzare', 'strada, via', 'ricordare, dimenticare', 'enorme, gigantesco']
      answer: ['ricordare, dimenticare']
      hint: pairs
      explanation: Solo «ricordare» e «dimenticare» sono opposti. Le altre coppie hanno significati simili.
    - id: 112
      type: choice
      instruction: choose-word
      prompt: "Il sasso è liscio.\nIl contrario di «liscio» è…"
      options: [ruvido, levigato, tondo]
      answer: ruvido
      hint: think-opposite
      wrongHints: { levigato: is-similar, tondo: unrelated }
      explanation: Su un sasso liscio la mano scivola, su uno ruvido no. Sono contrari.
  2:
    - id: 201
      type: choice
      instruction: choose-word
      prompt: Qual è un sinonimo di «veloce»?
      options: [lento, rapido, robusto]
      answer: rapido
      hint: swap
      wrongHints: { lento: is-opposite, robusto: unrelated }
      explanation: Un treno veloce è un treno rapido. «Veloce» e «rapido» sono sinonimi.
    - id: 202
      type: sort
      instruction: sort-pairs
      prompt: Sinonimi o contrari?
      groups: [Sinonimi, Contrari]
      options: ['amico, nemico', 'inizio, fine', 'dono, regalo', 'viso, faccia']
      answer: ['viso, faccia', 'dono, regalo']
      hint: pairs
      explanation: Il viso è la faccia, un dono è un regalo. Le altre coppie hanno significati opposti.
    - id: 203
      type: choice
      instruction: choose-word
      prompt: Qual è un sinonimo di «iniziare»?
      options: [invitare, aspettare, cominciare, terminare]
      answer: cominciare
      hint: swap
      wrongHints: { terminare: is-opposite, invitare: unrelated, aspettare: unrelated }
      explanation: Iniziare un gioco è come cominciare un gioco. I due verbi sono sinonimi.
    - id: 204
      type: gapDrag
      instruction: gap-word
      prompt: '«Paura» è un sinonimo di ___.'
      options: [timore, coraggio, noia]
      answer: timore
      hint: swap
      wrongHints: { coraggio: is-opposite, noia: unrelated }
      explanation: Avere paura è come avere timore. «Paura» e «timore» sono sinonimi.
    - id: 205
      type: choice
      instruction: choose-word
      prompt: "Compro il pane.\nUn sinonimo di «compro» è…"
      options: [vendo, assaggio, acquisto, taglio]
      answer: acquisto
      hint: swap
      wrongHints: { vendo: is-opposite, assaggio: unrelated, taglio: unrelated }
      explanation: '«Compro il pane» e «acquisto il pane» dicono la stessa cosa.'
    - id: 206
      type: sort
      instruction: sort-pairs
      prompt: Le due parole sono sinonimi o contrari?
      groups: [Sinonimi, Contrari]
      options: ['buio, oscurità', 'sasso, pietra', 'unire, dividere', 'lanciare, gettare']
      answer: ['sasso, pietra', 'lanciare, gettare', 'buio, oscurità']
      hint: pairs
      explanation: Solo «unire» e «dividere» sono opposti. Le altre coppie sono di sinonimi.
    - id: 207
      type: choice
      instruction: choose-word
      prompt: "Il quiz è facile.\nUn sinonimo di «facile» è…"
      options: [difficile, fragile, semplice, famoso]
      answer: semplice
      hint: swap
      wrongHints: { difficile: is-opposite, famoso: unrelated, fragile: unrelated }
      explanation: Un quiz facile è un quiz semplice. «Facile» e «semplice» sono sinonimi.
    - id: 208
      type: gapDrag
      instruction: gap-word
      prompt: Un sinonimo di «aggiustare» è ___.
      options: [rompere, riparare, aggiungere]
      answer: riparare
      hint: swap
      wrongHints: { rompere: is-opposite, aggiungere: unrelated }
      explanation: Aggiustare una bici è come riparare una bici. I due verbi sono sinonimi.
    - id: 209
      type: choice
      instruction: choose-word
      prompt: Quale parola è un sinonimo di «stanco»?
      options: [arrabbiato, riposato, affamato, affaticato]
      answer: affaticato
      hint: swap
      wrongHints: { riposato: is-opposite, affamato: unrelated, arrabbiato: unrelated }
      explanation: Dopo una corsa si è stanchi, cioè affaticati. «Stanco» e «affaticato» sono sinonimi.
    - id: 210
      type: sort
      instruction: sort-words
      prompt: Sinonimo o contrario di «allegro»?
      groups: [Sinonimo, Contrario]
      options: [triste, gioioso, infelice, lieto]
      answer: [gioioso, lieto]
      hint: swap
      explanation: "«Gioioso» e «lieto» vogliono dire allegro. «Triste» e «infelice» dicono l'opposto."
    - id: 211
      type: choice
      instruction: choose-word
      prompt: "La piazza è ampia.\nUn sinonimo di «ampia» è…"
      options: [stretta, larga, affollata, antica]
      answer: larga
      hint: swap
      wrongHints: { stretta: is-opposite, antica: unrelated, affollata: unrelated }
      explanation: In una piazza ampia c'è tanto spazio. «Ampia» e «larga» sono sinonimi.
    - id: 212
      type: choice
      instruction: choose-answer
      prompt: Quale coppia è formata da sinonimi?
      options: ['partenza, arrivo', 'casa, abitazione', 'salita, discesa']
      answer: casa, abitazione
      hint: pairs
      wrongHints: { 'partenza, arrivo': is-opposite, 'salita, discesa': is-opposite }
      explanation: "Una casa è un'abitazione: le due parole sono sinonimi."
  3:
    - id: 301
      type: choice
      instruction: choose-word
      prompt: "Il fornaio sforna pane fresco.\nQui «fresco» vuol dire…"
      options: [appena fatto, un po' freddo, ben riposato]
      answer: appena fatto
      hint: context
      wrongHints: { un po' freddo: other-sense, ben riposato: other-sense }
      explanation: Il pane fresco è appena fatto. «Fresco» vuol dire un po' freddo quando si parla dell'aria.
    - id: 302
      type: choice
      instruction: choose-word
      prompt: "Le mie scarpe sono vecchie.\nQui il contrario di «vecchie» è…"
      options: [giovani, usate, nuove]
      answer: nuove
      hint: context
      wrongHints: { giovani: other-sense, usate: is-similar }
      explanation: Per le scarpe il contrario di «vecchie» è «nuove». «Giovani» si dice delle persone.
    - id: 303
      type: sort
      instruction: sort-cards
      prompt: Che cosa vuol dire «dolce» in ogni carta?
      groups: [Zuccherato, Affettuoso]
      options: [un succo dolce, un tè dolce, un sorriso dolce, una dolce carezza]
      answer: [un tè dolce, un succo dolce]
      hint: context
      explanation: Tè e succo sono dolci per lo zucchero. Carezza e sorriso sono dolci per l'affetto.
    - id: 304
      type: choice
      instruction: choose-word
      prompt: "Il problema è duro da risolvere.\nQui «duro» vuol dire…"
      options: [rigido, difficile, facile]
      answer: difficile
      hint: context
      wrongHints: { rigido: other-sense, facile: is-opposite }
      explanation: Un problema duro è difficile. «Duro» vuol dire rigido quando si parla di un oggetto.
    - id: 305
      type: choice
      instruction: choose-word
      prompt: "Nel lago l'acqua è alta.\nQui «alta» vuol dire…"
      options: [bassa, acuta, profonda]
      answer: profonda
      hint: context
      wrongHints: { acuta: other-sense, bassa: is-opposite }
      explanation: Dove l'acqua è alta, il fondo è lontano. Qui «alta» vuol dire profonda.
    - id: 306
      type: sort
      instruction: sort-cards
      prompt: Che cosa vuol dire «caro» in ogni carta?
      groups: [Costoso, Amato]
      options: [i miei cari cugini, una cara amica, un biglietto caro, il mio caro nonno]
      answer: [un biglietto caro]
      hint: context
      explanation: Solo il biglietto è caro per il prezzo. Nonno, amica e cugini sono persone amate.
    - id: 307
      type: choice
      instruction: choose-word
      prompt: "Il caffè è dolce.\nQui il contrario di «dolce» è…"
      options: [severo, amaro, zuccherato, ripido]
      answer: amaro
      hint: context
      wrongHints: { severo: other-sense, ripido: other-sense, zuccherato: is-similar }
      explanation: Qui «dolce» è un sapore. Il caffè senza zucchero è amaro.
    - id: 308
      type: choice
      instruction: choose-word
      prompt: "Gli operai fanno un ponte.\nQui «fanno» vuol dire…"
      options: [cucinano, frequentano, costruiscono, distruggono]
      answer: costruiscono
      hint: context
      wrongHints: { cucinano: other-sense, frequentano: other-sense, distruggono: is-opposite }
      explanation: Fare un ponte vuol dire costruirlo. «Costruiscono» è il verbo più preciso.
    - id: 309
      type: choice
      instruction: choose-word
      prompt: "Il tuo discorso è chiaro.\nQui «chiaro» vuol dire…"
      options: [incomprensibile, luminoso, pallido, comprensibile]
      answer: comprensibile
      hint: context
      wrongHints: { luminoso: other-sense, pallido: other-sense, incomprensibile: is-opposite }
      explanation: Un discorso chiaro si capisce bene. Qui «chiaro» vuol dire comprensibile.
    - id: 310
      type: sort
      instruction: sort-sentences
      prompt: Che cosa vuol dire «pianta» in ogni frase?
      groups: [Vegetale, Mappa]
      options: [Ho la pianta di Roma., La pianta fiorisce., Annaffio la pianta., La pianta ha le spine.]
      answer: [Annaffio la pianta., La pianta fiorisce., La pianta ha le spine.]
      hint: context
      explanation: La pianta di Roma è una mappa. La pianta con fiori e spine, da annaffiare, è un vegetale.
    - id: 311
      type: choice
      instruction: choose-word
      prompt: "Ho perso le chiavi.\nQui il contrario di «perso» è…"
      options: [vinto, trovato, smarrito]
      answer: trovato
      hint: context
      wrongHints: { vinto: other-sense, smarrito: is-similar }
      explanation: Le chiavi si perdono e si trovano. «Vinto» è il contrario quando si parla di una gara.
    - id: 312
      type: choice
      instruction: choose-word
      prompt: "Sento un leggero tintinnio.\nQui «leggero» vuol dire…"
      options: [digeribile, forte, agile, debole]
      answer: debole
      hint: context
      wrongHints: { digeribile: other-sense, agile: other-sense, forte: is-opposite }
      explanation: Un tintinnio leggero si sente appena. Qui «leggero» vuol dire debole.
