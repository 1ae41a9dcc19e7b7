title: Sinonimi e contrari
order: 8
picture: balance-scale
restsOn: [g2-adjectives]
rule: I sinonimi hanno un significato uguale o molto simile. I contrari hanno un significato opposto. Se una parola ha più significati, la frase dice qual è quello giusto.
instructions:
  sort-pairs: Metti ogni coppia nel suo gruppo.
hints:
  think-opposite: Immagina quello che dice la parola. Poi immagina la situazione opposta.
  swap: Metti una parola al posto dell'altra in una frase. Il significato resta uguale?
  pairs: Guarda una coppia alla volta. Le due parole dicono la stessa cosa o cose opposte?
  is-similar: Questa parola ha un significato simile. Tu cerchi il significato opposto.
  is-opposite: Hai scelto un significato opposto. Tu cerchi un significato simile.
  opposite-pair: Queste due parole hanno significati opposti. Cerca due parole dal significato simile.
  unrelated: Questa parola parla di un'altra cosa. Rileggi la parola tra virgolette.
  context: La parola ha più significati. Guarda di chi o di che cosa parla la frase.
  other-sense: 'Questa risposta va bene in altre frasi. Qui il significato è diverso.'
  context-opposite: "Cerca una parola che dica l'opposto. Mettila nella frase: deve avere senso."
  context-cards: 'La parola ha più significati. Guarda di chi o di che cosa parla ogni carta.'
lessons:
  1:
    schema:
      - picture: left-right-arrow
        term: contrari
        test: Dicono cose opposte? Se è vera una, l'altra è falsa.
        example: La tartaruga è <lenta>, la lepre è <veloce>.
      - picture: heavy-equals-sign
        term: parole simili
        test: Dicono quasi la stessa cosa? Non sono contrari.
        example: La lepre è <veloce>, è <svelta>.
    steps:
      - lapis: Cerco il contrario di «pesante». Immagino un sasso.
        show: Il sasso è <pesante>.
        picture: rock
      - lapis: 'Provo «duro». Un sasso può essere pesante e duro insieme: non va.'
        show: pesante e <duro>
        picture: rock
        silent: yes
      - lapis: 'Provo «leggero». Se è leggero non è pesante: sono contrari!'
        show: 'Il sasso è <pesante>.

          La piuma è <leggera>.'
        picture: feather
    practice:
      lapis: 'Ora prova tu. Se una torre è bassa, non è alta: tocca «basso».'
      type: choice
      prompt: Qual è il contrario di «alto»?
      options: [elevato, basso, nuovo]
      answer: basso
      explanation: Una cosa bassa non è alta. «Alto» e «basso» sono contrari.
      signs: { alto: aggettivo, basso: aggettivo }
      look: [alto]
  2:
    schema:
      - picture: heavy-equals-sign
        term: sinonimi
        test: 'Scambia le parole: la frase dice la stessa cosa?'
        example: Sono <allegro>, sono <lieto>. Sono <veloce>, sono <rapido>.
      - picture: left-right-arrow
        term: contrari
        test: "Scambia le parole: la frase dice l'opposto?"
        example: Il tè è <caldo>. Il tè è <freddo>.
      - picture: magnifying-glass-tilted-left
        term: una parola nuova
        test: Non la conosci? Prova le altre e scarta quelle diverse.
        example: 'Buffo: «serio» no, «lungo» no. Resta <comico>.'
      - picture: open-book
        term: sinonimi da ricordare
        test: Inventa una frase e prova le due parole di ogni coppia.
        example: paura e <timore>; largo e <ampio>; comprare e <acquistare>
    steps:
      - lapis: Cerco un sinonimo di «buffo». Metto la parola in una frase.
        show: Il film è <buffo>.
        picture: rolling-on-the-floor-laughing
      - lapis: "Provo «serio». La frase dice l'opposto: è un contrario."
        show: Il film è <serio>.
        picture: neutral-face
      - lapis: 'Provo «comico». La frase dice la stessa cosa: è un sinonimo!'
        show: 'Il film è <buffo:aggettivo>.

          Il film è <comico:aggettivo>.'
        picture: rolling-on-the-floor-laughing
        aloud: Il film è comico.
    practice:
      lapis: 'Ora prova tu. Guardare le stelle è come osservare le stelle: tocca «osservare».'
      type: choice
      prompt: Qual è un sinonimo di «guardare»?
      options: [guidare, osservare, ignorare]
      answer: osservare
      explanation: Guardare le stelle è come osservare le stelle. I due verbi sono sinonimi.
      signs: { guardare: verbo, osservare: verbo }
      look: [guardare]
  3:
    schema:
      - picture: magnifying-glass-tilted-left
        term: la frase decide
        test: Di chi o di che cosa si parla?
        example: Un <atleta> forte. Un <rumore> forte.
      - picture: heavy-equals-sign
        term: il sinonimo giusto
        test: 'Mettilo nella frase: dice ancora la stessa cosa?'
        example: Un atleta <robusto>. Un rumore <intenso>.
      - picture: left-right-arrow
        term: il contrario giusto
        test: "Mettilo nella frase: dice l'opposto, e ha senso?"
        example: Un vento <forte>, un vento <lieve>.
    steps:
      - lapis: «Forte» ha più significati. Qui si parla di un rumore.
        show: Sento un <rumore> forte.
        picture: drum
      - lapis: Provo «robusto». Va bene per un atleta, non per un rumore.
        show: "Sento un rumore\n<robusto>?"
        picture: drum
        silent: yes
      - lapis: 'Provo «intenso». La frase dice la stessa cosa: qui è il sinonimo giusto.'
        show: "Sento un rumore\n<intenso:aggettivo>."
        picture: drum
    practice:
      lapis: 'Ora prova tu. Si parla di un ramo senza acqua: tocca «asciutto».'
      type: choice
      prompt: 'Il ramo è secco.

        Qui «secco» vuol dire…'
      options: [scortese, asciutto, bagnato]
      answer: asciutto
      explanation: Un ramo secco è asciutto. «Secco» vuol dire scortese quando si parla di una risposta.
      signs: { secco: aggettivo, asciutto: aggettivo }
      look: [secco]
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-word
      prompt: Qual è il contrario di «pieno»?
      look: [pieno]
      options: [vuoto, colmo, largo]
      answer: vuoto
      hint: think-opposite
      wrongHints: { colmo: is-similar, largo: unrelated }
      clue: "Il bicchiere è pieno. Bevo tutto: ora com'è?"
      clueMarks: [pieno]
      explanation: Un bicchiere pieno ha tanta acqua, uno vuoto non ne ha. Sono contrari.
      signs: { pieno: aggettivo, vuoto: aggettivo }
    - id: 102
      type: choice
      instruction: choose-word
      picture: ladder
      prompt: Qual è il contrario di «salire»?
      say: Qual è il contrario di «salire»?
      look: [salire]
      options: [arrampicarsi, correre, scendere]
      answer: scendere
      hint: think-opposite
      wrongHints: { arrampicarsi: is-similar, correre: unrelated }
      clue: Salgo al terzo piano. Per tornare in cortile devo…
      clueMarks: [salire]
      explanation: Chi sale va verso l'alto, chi scende va verso il basso. Sono contrari.
      signs: { salire: verbo, scendere: verbo }
    - id: 103
      type: sort
      instruction: sort-pairs
      prompt: Le due parole sono contrarie o simili?
      groups: [Contrarie, Simili]
      options: ['caldo, freddo', 'calmo, tranquillo', 'bello, grazioso', 'aperto, chiuso']
      answer: ['caldo, freddo', 'aperto, chiuso']
      hint: pairs
      clue: Un tè caldo può essere anche freddo, nello stesso momento?
      clueMarks: ['caldo, freddo']
      explanation: Caldo è l'opposto di freddo, aperto di chiuso. Le altre coppie hanno significati simili.
      signs: { caldo: aggettivo, freddo: aggettivo }
    - id: 104
      type: choice
      instruction: choose-word
      prompt: Qual è il contrario di «asciutto»?
      look: [asciutto]
      options: [bagnato, morbido, secco]
      answer: bagnato
      hint: think-opposite
      wrongHints: { secco: is-similar, morbido: unrelated }
      clue: "Il panno è asciutto. Lo metto nell'acqua: ora com'è?"
      clueMarks: [asciutto]
      explanation: Un panno è asciutto prima della pioggia e bagnato dopo. Sono contrari.
      signs: { asciutto: aggettivo, bagnato: aggettivo }
    - id: 105
      type: gapDrag
      instruction: gap-word
      prompt: Il contrario di «vincere» è ___.
      look: [vincere]
      options: [trionfare, perdere, giocare]
      answer: perdere
      hint: think-opposite
      wrongHints: { trionfare: is-similar, giocare: unrelated }
      clue: Una squadra vince. Che cosa succede all'altra?
      clueMarks: [vincere]
      explanation: In una partita una squadra vince e l'altra perde. «Vincere» e «perdere» sono contrari.
      signs: { vincere: verbo, perdere: verbo }
    - id: 106
      type: choice
      instruction: choose-word
      prompt: 'La sciarpa è pulita.

        Il contrario di «pulita» è…'
      look: [pulita]
      options: [lunga, lavata, sporca]
      answer: sporca
      hint: think-opposite
      wrongHints: { lavata: is-similar, lunga: unrelated }
      clue: "La sciarpa pulita cade nel fango: ora com'è?"
      clueMarks: [pulita]
      explanation: Una sciarpa pulita non ha macchie, una sporca sì. Sono contrari.
      signs: { pulita: aggettivo, sporca: aggettivo }
    - id: 107
      type: sort
      instruction: sort-pairs
      prompt: Il significato è contrario o simile?
      groups: [Contrario, Simile]
      options: ['lungo, corto', 'gridare, urlare', 'giorno, notte', 'entrare, uscire']
      answer: ['giorno, notte', 'entrare, uscire', 'lungo, corto']
      hint: pairs
      clue: Chi grida sta urlando? Chi entra sta uscendo?
      clueMarks: ['gridare, urlare', 'entrare, uscire']
      explanation: Solo «gridare» e «urlare» dicono la stessa cosa. Le altre coppie sono di contrari.
      signs: { entrare: verbo, uscire: verbo }
    - id: 108
      type: choice
      instruction: choose-word
      picture: shushing-face
      prompt: Quale parola è il contrario di «silenzio»?
      say: Quale parola è il contrario di «silenzio»?
      look: [silenzio]
      options: [rumore, quiete, buio]
      answer: rumore
      hint: think-opposite
      wrongHints: { quiete: is-similar, buio: unrelated }
      clue: "C'è silenzio. Poi tutti battono i piedi: ora che c'è?"
      clueMarks: [silenzio]
      explanation: Nel silenzio non si sente nulla, nel rumore si sentono tanti suoni. Sono contrari.
      signs: { silenzio: nome, rumore: nome }
    - id: 109
      type: gapDrag
      instruction: gap-word
      prompt: '«Accendere» è il contrario di ___.'
      look: [Accendere]
      options: [illuminare, pulire, spegnere]
      answer: spegnere
      hint: think-opposite
      wrongHints: { illuminare: is-similar, pulire: unrelated }
      clue: Accendo la luce. Che cosa faccio per avere il buio?
      clueMarks: [Accendere]
      explanation: Se accendi la lampada c'è luce, se la spegni la luce va via. Sono contrari.
      signs: { Accendere: verbo, spegnere: verbo }
    - id: 110
      type: choice
      instruction: choose-word
      prompt: 'Il bus arriva presto.

        Il contrario di «presto» è…'
      look: [presto]
      options: [spesso, subito, tardi]
      answer: tardi
      hint: think-opposite
      wrongHints: { subito: is-similar, spesso: unrelated }
      clue: Un bus arriva presto. L'altro, dopo tanta attesa, arriva…
      clueMarks: [presto]
      explanation: Chi arriva presto è in anticipo, chi arriva tardi è in ritardo. Sono contrari.
      signs: { presto: avverbio, tardi: avverbio }
    - id: 111
      type: sort
      instruction: sort-pairs
      prompt: Contrari o parole simili?
      groups: [Contrari, Simili]
      options: ['saltare, balzare', 'strada, via', 'ricordare, dimenticare', 'enorme, gigantesco']
      answer: ['ricordare, dimenticare']
      hint: pairs
      clue: Una strada è una via? Chi ricorda sta dimenticando?
      clueMarks: ['strada, via', 'ricordare, dimenticare']
      explanation: 'Chi dimentica non ricorda: sono contrari. Le altre coppie dicono quasi la stessa cosa.'
      signs: { ricordare: verbo, dimenticare: verbo }
    - id: 112
      type: choice
      instruction: choose-word
      prompt: 'Il sasso è liscio.

        Il contrario di «liscio» è…'
      look: [liscio]
      options: [ruvido, levigato, tondo]
      answer: ruvido
      hint: think-opposite
      wrongHints: { levigato: is-similar, tondo: unrelated }
      clue: Passo la mano su un sasso e mi graffia. Com'è?
      clueMarks: [liscio]
      explanation: Su un sasso liscio la mano scivola, su uno ruvido no. Sono contrari.
      signs: { liscio: aggettivo, ruvido: aggettivo }
  2:
    - id: 201
      type: choice
      instruction: choose-word
      picture: high-speed-train
      prompt: Qual è un sinonimo di «veloce»?
      say: Qual è un sinonimo di «veloce»?
      look: [veloce]
      options: [lento, rapido, robusto]
      answer: rapido
      hint: swap
      wrongHints: { lento: is-opposite, robusto: unrelated }
      clue: Un treno veloce arriva in poco tempo. È un treno…
      clueMarks: [veloce]
      explanation: Un treno veloce è un treno rapido. «Veloce» e «rapido» sono sinonimi.
      signs: { veloce: aggettivo, rapido: aggettivo }
    - id: 202
      type: sort
      instruction: sort-pairs
      prompt: Sinonimi o contrari?
      groups: [Sinonimi, Contrari]
      options: ['amico, nemico', 'inizio, fine', 'dono, regalo', 'viso, faccia']
      answer: ['viso, faccia', 'dono, regalo']
      hint: pairs
      clue: '«Ricevo un dono», «ricevo un regalo»: cambia qualcosa?'
      clueMarks: ['dono, regalo']
      explanation: Il viso è la faccia, un dono è un regalo. Le altre coppie hanno significati opposti.
      signs: { dono: nome, regalo: nome }
    - id: 203
      type: choice
      instruction: choose-word
      prompt: Qual è un sinonimo di «iniziare»?
      look: [iniziare]
      options: [invitare, aspettare, cominciare, terminare]
      answer: cominciare
      hint: swap
      wrongHints: { terminare: is-opposite, invitare: unrelated, aspettare: unrelated }
      clue: 'La gara inizia: pronti, via! Un attimo prima stava per…'
      clueMarks: [iniziare]
      explanation: Iniziare un gioco è come cominciare un gioco. I due verbi sono sinonimi.
      signs: { iniziare: verbo, cominciare: verbo }
    - id: 204
      type: gapDrag
      instruction: gap-word
      prompt: '«Paura» è un sinonimo di ___.'
      look: [Paura]
      options: [timore, coraggio, noia]
      answer: timore
      hint: swap
      wrongHints: { coraggio: is-opposite, noia: unrelated }
      clue: 'Chi ha paura del buio lo teme. Che cosa prova?'
      clueMarks: [Paura]
      explanation: Avere paura è come avere timore. «Paura» e «timore» sono sinonimi.
      signs: { Paura: nome, timore: nome }
    - id: 205
      type: choice
      instruction: choose-word
      prompt: 'Compro il pane.

        Un sinonimo di «compro» è…'
      look: [compro]
      options: [vendo, assaggio, acquisto, taglio]
      answer: acquisto
      hint: swap
      wrongHints: { vendo: is-opposite, assaggio: unrelated, taglio: unrelated }
      clue: Pago il pane e lo porto a casa. Quale verbo lo dice?
      clueMarks: [Compro]
      explanation: '«Compro il pane» e «acquisto il pane» dicono la stessa cosa.'
      signs: { Compro: verbo, acquisto: verbo }
    - id: 206
      type: sort
      instruction: sort-pairs
      prompt: Le due parole sono sinonimi o contrari?
      groups: [Sinonimi, Contrari]
      options: ['buio, oscurità', 'sasso, pietra', 'unire, dividere', 'lanciare, gettare']
      answer: ['sasso, pietra', 'lanciare, gettare', 'buio, oscurità']
      hint: pairs
      clue: '«Lancio un sasso», «lancio una pietra»: cambia qualcosa?'
      clueMarks: ['sasso, pietra']
      explanation: 'Chi unisce mette insieme, chi divide separa. Le altre coppie dicono la stessa cosa.'
      signs: { sasso: nome, pietra: nome }
    - id: 207
      type: choice
      instruction: choose-word
      prompt: 'Il quiz è facile.

        Un sinonimo di «facile» è…'
      look: [facile]
      options: [difficile, fragile, semplice, famoso]
      answer: semplice
      hint: swap
      wrongHints: { difficile: is-opposite, famoso: unrelated, fragile: unrelated }
      clue: Un quiz facile si fa senza fatica. Com'è quel quiz?
      clueMarks: [facile]
      explanation: Un quiz facile è un quiz semplice. «Facile» e «semplice» sono sinonimi.
      signs: { facile: aggettivo, semplice: aggettivo }
    - id: 208
      type: gapDrag
      instruction: gap-word
      prompt: Un sinonimo di «aggiustare» è ___.
      look: [aggiustare]
      options: [rompere, riparare, aggiungere]
      answer: riparare
      hint: swap
      wrongHints: { rompere: is-opposite, aggiungere: unrelated }
      clue: Aggiusto la bici e funziona di nuovo. Che cosa ho fatto?
      clueMarks: [aggiustare]
      explanation: Aggiustare una bici è come riparare una bici. I due verbi sono sinonimi.
      signs: { aggiustare: verbo, riparare: verbo }
    - id: 209
      type: choice
      instruction: choose-word
      picture: yawning-face
      prompt: Quale parola è un sinonimo di «stanco»?
      say: Quale parola è un sinonimo di «stanco»?
      look: [stanco]
      options: [arrabbiato, riposato, affamato, affaticato]
      answer: affaticato
      hint: swap
      wrongHints: { riposato: is-opposite, affamato: unrelated, arrabbiato: unrelated }
      clue: Chi è stanco ha fatto fatica. Quale parola lo dice?
      clueMarks: [stanco]
      explanation: Dopo una corsa si è stanchi, cioè affaticati. «Stanco» e «affaticato» sono sinonimi.
      signs: { stanco: aggettivo, affaticato: aggettivo }
    - id: 210
      type: sort
      instruction: sort-words
      prompt: Sinonimo o contrario di «allegro»?
      look: [allegro]
      groups: [Sinonimo, Contrario]
      options: [triste, gioioso, infelice, lieto]
      answer: [gioioso, lieto]
      hint: swap
      clue: Chi è lieto sorride. Anche chi è allegro sorride?
      clueMarks: [lieto]
      explanation: "«Gioioso» e «lieto» vogliono dire allegro. «Triste» e «infelice» dicono l'opposto."
      signs: { gioioso: aggettivo, lieto: aggettivo }
    - id: 211
      type: choice
      instruction: choose-word
      prompt: 'La piazza è ampia.

        Un sinonimo di «ampia» è…'
      look: [ampia]
      options: [stretta, larga, affollata, antica]
      answer: larga
      hint: swap
      wrongHints: { stretta: is-opposite, antica: unrelated, affollata: unrelated }
      clue: In una piazza ampia c'è tanto spazio. Com'è la piazza?
      clueMarks: [ampia]
      explanation: In una piazza ampia c'è tanto spazio. «Ampia» e «larga» sono sinonimi.
      signs: { ampia: aggettivo, larga: aggettivo }
    - id: 212
      type: choice
      instruction: choose-answer
      prompt: Quale coppia è formata da sinonimi?
      options: ['partenza, arrivo', 'casa, abitazione', 'salita, discesa']
      answer: casa, abitazione
      hint: pairs
      wrongHints: { 'partenza, arrivo': opposite-pair, 'salita, discesa': opposite-pair }
      clue: Una partenza è un arrivo? Una casa è un'abitazione?
      clueMarks: ['partenza, arrivo', 'casa, abitazione']
      explanation: '«Casa» e «abitazione» dicono la stessa cosa. Le altre coppie hanno significati opposti.'
      signs: { casa: nome, abitazione: nome }
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      prompt: 'Il fornaio sforna pane fresco.

        Qui «fresco» vuol dire…'
      look: [fresco]
      options: [appena fatto, un po' freddo, ben riposato]
      answer: appena fatto
      hint: context
      wrongHints: { un po' freddo: other-sense, ben riposato: other-sense }
      clue: 'Il pane esce ora dal forno: può essere freddo?'
      clueMarks: [sforna, pane]
      explanation: Il pane fresco è appena fatto. «Fresco» vuol dire un po' freddo quando si parla dell'aria.
      signs: { fresco: aggettivo }
    - id: 302
      type: choice
      instruction: choose-word
      prompt: 'Le mie scarpe sono vecchie.

        Qui il contrario di «vecchie» è…'
      look: [vecchie]
      options: [giovani, usate, nuove]
      answer: nuove
      hint: context-opposite
      wrongHints: { giovani: other-sense, usate: is-similar }
      clue: Si parla di scarpe, non di persone. Appena comprate sono…
      clueMarks: [scarpe]
      explanation: Per le scarpe il contrario di «vecchie» è «nuove». «Giovani» si dice delle persone.
      signs: { vecchie: aggettivo, nuove: aggettivo }
    - id: 303
      type: sort
      instruction: sort-cards
      prompt: Che cosa vuol dire «dolce» in ogni carta?
      look: [dolce]
      groups: [Zuccherato, Affettuoso]
      options: [un succo dolce, un tè dolce, un sorriso dolce, una dolce carezza]
      answer: [un tè dolce, un succo dolce]
      hint: context-cards
      clue: Nel tè c'è lo zucchero. C'è anche in un sorriso?
      clueMarks: [tè, sorriso]
      explanation: "Nel tè e nel succo c'è lo zucchero. Un sorriso e una carezza invece mostrano affetto."
      signs: { dolce: aggettivo }
    - id: 304
      type: choice
      instruction: choose-word
      prompt: 'Il problema è duro da risolvere.

        Qui «duro» vuol dire…'
      look: [duro]
      options: [rigido, difficile, facile]
      answer: difficile
      hint: context
      wrongHints: { rigido: other-sense, facile: is-opposite }
      clue: 'Per risolvere un problema duro fai tanta o poca fatica?'
      clueMarks: [problema, risolvere]
      explanation: Un problema duro è difficile. «Duro» vuol dire rigido quando si parla di un oggetto.
      signs: { duro: aggettivo, difficile: aggettivo }
    - id: 305
      type: choice
      instruction: choose-word
      prompt: "Nel lago l'acqua è alta.

        Qui «alta» vuol dire…"
      look: [alta]
      options: [bassa, acuta, profonda]
      answer: profonda
      hint: context
      wrongHints: { acuta: other-sense, bassa: is-opposite }
      clue: Si parla di acqua, non di voce. Il fondo è vicino?
      clueMarks: [lago, acqua]
      explanation: Dove l'acqua è alta, il fondo è lontano. Qui «alta» vuol dire profonda.
      signs: { alta: aggettivo, profonda: aggettivo }
    - id: 306
      type: sort
      instruction: sort-cards
      prompt: Che cosa vuol dire «caro» in ogni carta?
      look: [caro]
      groups: [Costoso, Amato]
      options: [i miei cari cugini, una cara amica, un biglietto caro, il mio caro nonno]
      answer: [un biglietto caro]
      hint: context-cards
      clue: Un biglietto si paga. A un'amica si vuole bene.
      clueMarks: [biglietto, amica]
      explanation: Solo il biglietto è caro per il prezzo. Nonno, amica e cugini sono persone amate.
      signs: { caro: aggettivo, cara: aggettivo }
    - id: 307
      type: choice
      instruction: choose-word
      prompt: 'Il caffè è dolce.

        Qui il contrario di «dolce» è…'
      look: [dolce]
      options: [severo, amaro, zuccherato, ripido]
      answer: amaro
      hint: context-opposite
      wrongHints: { severo: other-sense, ripido: other-sense, zuccherato: is-similar }
      clue: Si parla di un sapore. Com'è il caffè senza zucchero?
      clueMarks: [caffè]
      explanation: Qui «dolce» è un sapore. Il caffè senza zucchero è amaro.
      signs: { dolce: aggettivo, amaro: aggettivo }
    - id: 308
      type: choice
      instruction: choose-word
      prompt: 'Gli operai fanno un ponte.

        Qui «fanno» vuol dire…'
      look: [fanno]
      options: [cucinano, frequentano, costruiscono, distruggono]
      answer: costruiscono
      hint: context
      wrongHints: { cucinano: other-sense, frequentano: other-sense, distruggono: is-opposite }
      clue: "Prima il ponte non c'è, poi c'è. Gli operai lo…"
      clueMarks: [operai, ponte]
      explanation: Fare un ponte vuol dire costruirlo. «Costruiscono» è il verbo più preciso.
      signs: { fanno: verbo, costruiscono: verbo }
    - id: 309
      type: choice
      instruction: choose-word
      prompt: 'Il tuo discorso è chiaro.

        Qui «chiaro» vuol dire…'
      look: [chiaro]
      options: [incomprensibile, luminoso, pallido, comprensibile]
      answer: comprensibile
      hint: context
      wrongHints: { luminoso: other-sense, pallido: other-sense, incomprensibile: is-opposite }
      clue: Si parla di parole, non di luce. Le capisco?
      clueMarks: [discorso]
      explanation: Un discorso chiaro si capisce bene. Qui «chiaro» vuol dire comprensibile.
      signs: { chiaro: aggettivo, comprensibile: aggettivo }
    - id: 310
      type: sort
      instruction: sort-sentences
      prompt: Che cosa vuol dire «pianta» in ogni frase?
      look: [pianta]
      groups: [Vegetale, Mappa]
      options: [Ho la pianta di Roma., La pianta fiorisce., Annaffio la pianta., La pianta ha le spine.]
      answer: [Annaffio la pianta., La pianta fiorisce., La pianta ha le spine.]
      hint: context
      clue: Una pianta si annaffia. Si annaffia anche quella di Roma?
      clueMarks: [Annaffio, di Roma]
      explanation: La pianta di Roma è una mappa. La pianta con fiori e spine, da annaffiare, è un vegetale.
      signs: { pianta: nome }
    - id: 311
      type: choice
      instruction: choose-word
      prompt: 'Ho perso le chiavi.

        Qui il contrario di «perso» è…'
      look: [perso]
      options: [vinto, trovato, smarrito]
      answer: trovato
      hint: context-opposite
      wrongHints: { vinto: other-sense, smarrito: is-similar }
      clue: Si parla di chiavi, non di una gara. Eccole! Le ho…
      clueMarks: [le chiavi]
      explanation: Le chiavi si perdono e si trovano. «Vinto» è il contrario quando si parla di una gara.
      signs: { perso: verbo, trovato: verbo }
    - id: 312
      type: choice
      instruction: choose-word
      prompt: 'Sento un leggero tintinnio.

        Qui «leggero» vuol dire…'
      look: [leggero]
      options: [digeribile, forte, agile, debole]
      answer: debole
      hint: context
      wrongHints: { digeribile: other-sense, agile: other-sense, forte: is-opposite }
      clue: Un tintinnio è un suono. Se è leggero, si sente tanto?
      clueMarks: [tintinnio]
      explanation: Un tintinnio leggero si sente appena. Qui «leggero» vuol dire debole.
      signs: { leggero: aggettivo, debole: aggettivo }
