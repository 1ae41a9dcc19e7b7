title: L'apposizione
order: 12
picture: label
restsOn: [g4-attributes, g2-proper-nouns]
rule: L'apposizione è un nome che accompagna un altro nome e spiega chi è o che cos'è. Può stare prima del nome oppure dopo, tra virgole. L'attributo invece è un aggettivo.
instructions:
  tap-apposition: Tocca il nome che fa da apposizione.
  tap-apposition-phrase: Tocca il gruppo di parole con l'apposizione.
  tap-attribute: Tocca l'attributo.
hints:
  two-nouns: Cerca due nomi vicini che indicano la stessa persona o cosa. Uno spiega l'altro.
  proper-name: Questo è il nome che viene spiegato. Cerca il nome che dice chi è o che cos'è.
  is-verb: Qui c'è un verbo, che fa da predicato. L'apposizione invece è un nome.
  other-thing: "L'apposizione sta accanto a un altro nome e spiega chi è o che cos'è. È così qui?"
  commas: "Dopo una virgola, cerca un nome che spiega chi è qualcuno o che cos'è qualcosa."
  noun-or-adjective: Guarda la parola che accompagna il nome. È un altro nome oppure un aggettivo?
  attribute: L'attributo è un aggettivo e dice com'è. Guarda quale parola dice chi è o che cos'è.
  apposition: L'apposizione è un nome e dice chi è o che cos'è. Guarda quale parola dice com'è.
  when-where: Questa parte dice quando, dove o come. L'apposizione dice chi è o che cos'è.
  needs-adjective: L'attributo è un aggettivo. La parola che hai scelto dice com'è qualcuno o qualcosa?
  quoted-word: 'Guarda la parola tra virgolette. È un nome oppure un aggettivo?'
  find-adjective: "Trova i nomi della frase. Poi cerca l'aggettivo che accompagna uno di loro."
  explained-noun: "Trova l'apposizione dopo la virgola. Quale nome accompagna?"
  who-or-how: "L'apposizione è un nome e dice chi è. L'attributo è un aggettivo e dice com'è."
lessons:
  1:
    schema:
      - sign: nome
        term: Apposizione
        test: "È un nome che accompagna un altro nome: chi è? che cos'è?"
        example: il <lago:nome> Trasimeno, la <regina:nome> Elena
      - picture: link
        term: La prova con «è»
        test: Unisci i due nomi con «è». Sono la stessa persona o cosa?
        example: Il Trasimeno <è> un lago.
      - picture: magnifying-glass-tilted-left
        term: Quale dei due nomi?
        test: Tra nome comune e nome proprio, scegli il nome comune.
        example: la <pittrice:nome> Olga
    steps:
      - lapis: 'Cerco due nomi vicini. Eccoli: «gatta» e «Luna».'
        show: La <gatta> <Luna> dorme.
        picture: cat
      - lapis: 'Provo a unirli con «è». Funziona: sono lo stesso animale.'
        show: Luna <è> una gatta.
        picture: cat
      - lapis: "Il nome «gatta» spiega chi è Luna: è l'apposizione."
        show: 'La <gatta:nome> Luna dorme.

          Apposizione: gatta'
        picture: cat
        silent: yes
    practice:
      lapis: 'Ora prova tu. Bruno è un cuoco: tocca «cuoco».'
      type: tapWord
      prompt: Il cuoco Bruno assaggia il sugo.
      options: [Il, cuoco, Bruno, assaggia, il, sugo]
      answer: cuoco
      explanation: "Il nome «cuoco» spiega chi è Bruno: è un'apposizione."
      signs: { cuoco: nome }
  2:
    schema:
      - sign: nome
        term: Apposizione dopo la virgola
        test: Spiega il nome che viene prima. Puoi unirli con «è»?
        example: Pia, <la mia vicina>, canta. Pia è la mia <vicina:nome>.
      - picture: clipboard
        term: Elenco
        test: "Le virgole separano cose diverse: non c'è apposizione."
        example: Vedo <Pia>, <Teo> e <Lia>.
      - picture: round-pushpin
        term: Altre parole tra virgole
        test: Dicono dove o quando? Non sono un'apposizione.
        example: Pia, <in giardino>, canta.
    steps:
      - lapis: Guardo le parole tra le due virgole.
        show: 'Birba, <il mio criceto>,

          mangia un seme.'
        picture: hamster
      - lapis: Provo a unirle con «è» al nome che viene prima. Funziona!
        show: Birba <è> il mio criceto.
        picture: hamster
      - lapis: Queste parole spiegano chi è Birba. Il nome «criceto» è l'apposizione.
        show: 'Birba, il mio <criceto:nome>,

          mangia un seme.'
        picture: hamster
        silent: yes
    practice:
      lapis: 'Ora prova tu. Teo è il mio vicino: tocca «il mio vicino».'
      type: tapWord
      prompt: Teo, il mio vicino, lava la bici.
      options: [Teo, il mio vicino, lava, la bici]
      answer: il mio vicino
      explanation: Le parole tra le virgole spiegano chi è Teo. Il nome «vicino» è l'apposizione.
      signs: { vicino: nome }
  3:
    schema:
      - sign: nome
        term: Apposizione
        test: "È un nome accanto a un altro nome: dice chi è o che cos'è."
        example: la <cuoca:nome> Pia
      - sign: aggettivo
        term: Attributo
        test: È un aggettivo e dice com'è. Di solito puoi dire «molto».
        example: 'la <timida:aggettivo> Pia: Pia è molto timida.'
    steps:
      - lapis: Due parole accompagnano «Tobia». Provo a metterci «molto».
        show: il <pigro> <gatto> Tobia
        picture: cat
      - lapis: "«Molto pigro» funziona. Dice com'è: è un aggettivo, quindi un attributo."
        show: Tobia è molto <pigro:aggettivo>.
        picture: cat
        silent: yes
      - lapis: "«Molto gatto» no. «Gatto» dice chi è: è un nome, quindi un'apposizione."
        show: Tobia è un <gatto:nome>.
        picture: cat
    practice:
      lapis: 'Ora prova tu. «Molto veloce» funziona: tocca «Un attributo».'
      type: choice
      prompt: "La veloce Pia vince.

        Che cos'è «veloce»?"
      look: [veloce]
      options: [Un'apposizione, Un attributo]
      answer: Un attributo
      explanation: "«Veloce» è un aggettivo e dice com'è Pia: è un attributo."
      signs: { veloce: aggettivo }
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-apposition
      prompt: Il fiume Tevere attraversa Roma.
      options: [Il, fiume, Tevere, attraversa, Roma]
      answer: fiume
      hint: two-nouns
      wrongHints: { Tevere: proper-name, attraversa: is-verb, Roma: other-thing }
      clue: Che cos'è il Tevere? Cerca il nome che lo dice.
      clueMarks: [Tevere]
      explanation: "Il nome «fiume» spiega che cos'è il Tevere: è un'apposizione."
      signs: { fiume: nome }
    - id: 102
      type: tapWord
      instruction: tap-apposition
      picture: open-book
      prompt: La maestra Anna legge una fiaba.
      say: La maestra Anna legge una fiaba.
      options: [La, maestra, Anna, legge, una, fiaba]
      answer: maestra
      hint: two-nouns
      wrongHints: { Anna: proper-name, legge: is-verb, fiaba: other-thing }
      clue: Chi è Anna? Cerca il nome che lo dice.
      clueMarks: [Anna]
      explanation: "Il nome «maestra» spiega chi è Anna: è un'apposizione."
      signs: { maestra: nome }
    - id: 103
      type: trueFalse
      instruction: true-false
      prompt: "Lo zio Karim cucina.

        «Zio» è un'apposizione."
      look: [Zio]
      answer: Vero
      hint: two-nouns
      clue: '«Karim è lo zio»: sono la stessa persona?'
      clueMarks: [Karim]
      explanation: "Il nome «zio» accompagna «Karim» e spiega chi è: è un'apposizione."
      signs: { zio: nome }
    - id: 104
      type: tapWord
      instruction: tap-apposition
      prompt: Il vulcano Etna fuma.
      options: [Il, vulcano, Etna, fuma]
      answer: vulcano
      hint: two-nouns
      wrongHints: { Etna: proper-name, fuma: is-verb }
      clue: Che cos'è l'Etna? Cerca il nome che lo dice.
      clueMarks: [Etna]
      explanation: "Il nome «vulcano» spiega che cos'è l'Etna: è un'apposizione."
      signs: { vulcano: nome }
    - id: 105
      type: choice
      instruction: choose-word
      prompt: "Il cane Argo rosicchia un osso.

        Qual è l'apposizione?"
      options: [Argo, osso, cane]
      answer: cane
      hint: two-nouns
      wrongHints: { Argo: proper-name, osso: other-thing }
      clue: 'Prova con «è»: Argo è un osso? Argo è un cane?'
      clueMarks: [Argo]
      explanation: "Il nome «cane» spiega chi è Argo: è un'apposizione."
      signs: { cane: nome }
    - id: 106
      type: trueFalse
      instruction: true-false
      prompt: "Il gatto beve il latte.

        «Gatto» è un'apposizione."
      look: [Gatto]
      answer: Falso
      hint: other-thing
      clue: '«Il gatto è il latte»: sono la stessa cosa?'
      clueMarks: [gatto, latte]
      explanation: '«Gatto» non accompagna un altro nome. In questa frase è il soggetto.'
      signs: { Il gatto: soggetto }
    - id: 107
      type: tapWord
      instruction: tap-apposition
      prompt: La dottoressa Conti visita un bambino.
      options: [La, dottoressa, Conti, visita, un, bambino]
      answer: dottoressa
      hint: two-nouns
      wrongHints: { Conti: proper-name, visita: is-verb, bambino: other-thing }
      clue: Conti è un cognome. Quale nome spiega chi è?
      clueMarks: [Conti]
      explanation: "Il nome «dottoressa» accompagna il cognome «Conti» e spiega chi è: è un'apposizione."
      signs: { dottoressa: nome }
    - id: 108
      type: tapWord
      instruction: tap-apposition
      picture: person-climbing
      prompt: Gli alpinisti scalano il monte Cervino.
      say: Gli alpinisti scalano il monte Cervino.
      options: [Gli, alpinisti, scalano, il, monte, Cervino]
      answer: monte
      hint: two-nouns
      wrongHints: { alpinisti: other-thing, scalano: is-verb, Cervino: proper-name }
      clue: «Il Cervino è un alpinista» non va. Il Cervino è un…
      clueMarks: [Cervino]
      explanation: "Il nome «monte» spiega che cos'è il Cervino: è un'apposizione."
      signs: { monte: nome }
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: "Il poeta Dante nacque a Firenze.

        «Poeta» è un'apposizione."
      look: [Poeta]
      answer: Vero
      hint: two-nouns
      clue: 'Provo con «è»: «Dante è un poeta». Funziona?'
      clueMarks: [Dante]
      explanation: "Il nome «poeta» accompagna «Dante» e spiega chi è: è un'apposizione."
      signs: { poeta: nome }
    - id: 110
      type: choice
      instruction: choose-word
      prompt: "Il pianeta Saturno ha gli anelli.

        Qual è l'apposizione?"
      options: [anelli, pianeta, Saturno]
      answer: pianeta
      hint: two-nouns
      wrongHints: { Saturno: proper-name, anelli: other-thing }
      clue: 'Prova con «è»: «Saturno è un…». Come continui?'
      clueMarks: [Saturno]
      explanation: "Il nome «pianeta» spiega che cos'è Saturno: è un'apposizione."
      signs: { pianeta: nome }
    - id: 111
      type: trueFalse
      instruction: true-false
      prompt: "La nonna Lina pota le rose.

        «Rose» è un'apposizione."
      look: [Rose]
      answer: Falso
      hint: two-nouns
      clue: Le rose spiegano chi è Lina?
      clueMarks: [Lina]
      explanation: "«Rose» dice che cosa pota la nonna. L'apposizione è «nonna», che spiega chi è Lina."
      signs: { nonna: nome }
    - id: 112
      type: tapWord
      instruction: tap-apposition
      picture: envelope
      prompt: Ho scritto una lettera al cugino Davide.
      say: Ho scritto una lettera al cugino Davide.
      options: [Ho, scritto, una, lettera, al, cugino, Davide]
      answer: cugino
      hint: two-nouns
      wrongHints: { scritto: is-verb, lettera: other-thing, Davide: proper-name, Ho: is-verb }
      clue: «Davide è una lettera» non va. Davide è il…
      clueMarks: [Davide]
      explanation: "Il nome «cugino» spiega chi è Davide: è un'apposizione."
      signs: { cugino: nome }
  2:
    - id: 201
      type: tapWord
      instruction: tap-apposition-phrase
      picture: bone
      prompt: 'Fido, il mio cane, arriva di corsa.'
      say: 'Fido, il mio cane, arriva di corsa.'
      options: [Fido, il mio cane, arriva, di corsa]
      answer: il mio cane
      hint: commas
      wrongHints: { arriva: is-verb, di corsa: when-where, Fido: proper-name }
      clue: '«Di corsa» dice come arriva. Quali parole dicono chi è Fido?'
      clueMarks: [Fido]
      explanation: "Fido è il mio cane: «cane» è l'apposizione. «Di corsa» dice solo come arriva."
      signs: { cane: nome }
    - id: 202
      type: choice
      instruction: choose-word
      prompt: "Mei, mia cugina, suona il violino.

        Qual è l'apposizione?"
      options: [violino, suona, cugina, Mei]
      answer: cugina
      hint: commas
      wrongHints: { Mei: proper-name, violino: other-thing, suona: is-verb }
      clue: '«Mei è un violino» non va. Quale nome spiega chi è Mei?'
      clueMarks: [Mei]
      explanation: "Il nome «cugina», tra le virgole, spiega chi è Mei: è un'apposizione."
      signs: { cugina: nome }
    - id: 203
      type: tapWord
      instruction: tap-apposition-phrase
      prompt: In estate, Roma, la capitale, accoglie molti turisti.
      options: [In estate, Roma, la capitale, accoglie, molti turisti]
      answer: la capitale
      hint: commas
      wrongHints: { Roma: proper-name, accoglie: is-verb, molti turisti: other-thing, In estate: when-where }
      clue: «Roma è molti turisti» non va. Roma è…
      clueMarks: [Roma]
      explanation: "Roma è la capitale: «capitale» è l'apposizione. «In estate» dice solo quando."
      signs: { capitale: nome }
    - id: 204
      type: trueFalse
      instruction: true-false
      prompt: "Ugo, il fornaio, impasta.

        «Il fornaio» è un'apposizione."
      look: [Il fornaio]
      answer: Vero
      hint: commas
      clue: '«Ugo è il fornaio»: sono la stessa persona?'
      clueMarks: [Ugo]
      explanation: "«Il fornaio» spiega chi è Ugo. Sono la stessa persona: è un'apposizione."
      signs: { fornaio: nome }
    - id: 205
      type: tapWord
      instruction: tap-apposition-phrase
      picture: volleyball
      prompt: In palestra, Marta, la maestra, palleggia.
      say: In palestra, Marta, la maestra, palleggia.
      options: [In palestra, Marta, la maestra, palleggia]
      answer: la maestra
      hint: commas
      wrongHints: { In palestra: when-where, Marta: proper-name, palleggia: is-verb }
      clue: «In palestra» dice dove. Quali parole dicono chi è Marta?
      clueMarks: [Marta]
      explanation: "Marta è la maestra: «maestra» è l'apposizione. «In palestra» dice solo dove."
      signs: { maestra: nome }
    - id: 206
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un'apposizione?
      options:
        [
          'Sofia, la cuoca, prepara il sugo.',
          'Sofia, domani, preparerà il sugo.',
          'Sofia, Luca e Ali preparano il sugo.',
        ]
      answer: Sofia, la cuoca, prepara il sugo.
      hint: commas
      wrongHints:
        {
          'Sofia, Luca e Ali preparano il sugo.': other-thing,
          'Sofia, domani, preparerà il sugo.': two-nouns,
        }
      clue: Sofia è la cuoca? Sofia è domani? Sofia è Luca?
      clueMarks: [la cuoca, domani, Luca]
      explanation: "«La cuoca» spiega chi è Sofia: è un'apposizione. Le virgole da sole non bastano."
      signs: { cuoca: nome }
    - id: 207
      type: tapWord
      instruction: tap-apposition-phrase
      prompt: 'Il ghepardo, un felino, dorme al sole, tra le rocce.'
      options: [Il ghepardo, un felino, dorme, al sole, tra le rocce]
      answer: un felino
      hint: commas
      wrongHints: { Il ghepardo: proper-name, dorme: is-verb, al sole: when-where, tra le rocce: when-where }
      clue: "«Al sole» dice dove. Quali parole dicono che cos'è il ghepardo?"
      clueMarks: [Il ghepardo]
      explanation: "Il ghepardo è un felino: «felino» è l'apposizione. «Al sole» dice solo dove."
      signs: { felino: nome }
    - id: 208
      type: trueFalse
      instruction: true-false
      prompt: "Compro mele, pere e uva.

        «Pere» è un'apposizione."
      look: [Pere]
      answer: Falso
      hint: other-thing
      clue: '«Le mele sono pere»: sono la stessa cosa?'
      clueMarks: [mele, pere]
      explanation: Le pere non spiegano che cosa sono le mele. Qui la virgola separa i nomi di un elenco.
      signs: { mele: nome, pere: nome, uva: nome }
    - id: 209
      type: choice
      instruction: choose-word
      prompt: "Omar, il portiere, para un rigore.

        Qual è l'apposizione?"
      options: [rigore, portiere, para, Omar]
      answer: portiere
      hint: commas
      wrongHints: { Omar: proper-name, rigore: other-thing, para: is-verb }
      clue: 'Prova con «è»: «Omar è il…». Come continui?'
      clueMarks: [Omar]
      explanation: "Il nome «portiere», tra le virgole, spiega chi è Omar: è un'apposizione."
      signs: { portiere: nome }
    - id: 210
      type: tapWord
      instruction: tap-apposition-phrase
      prompt: 'A maggio visiteremo Capri, una bella isola.'
      options: [A maggio, visiteremo, Capri, una bella isola]
      answer: una bella isola
      hint: commas
      wrongHints: { visiteremo: is-verb, A maggio: when-where, Capri: proper-name }
      clue: «A maggio» dice quando. Quali parole dicono che cos'è Capri?
      clueMarks: [Capri]
      explanation: "Capri è un'isola: «isola» è l'apposizione. «A maggio» dice solo quando."
      signs: { isola: nome }
    - id: 211
      type: choice
      instruction: choose-word
      prompt: "Ada saluta Ines, la postina.\nL'apposizione spiega chi è…"
      options: [Ada, Ines]
      answer: Ines
      hint: two-nouns
      wrongHints: { Ada: explained-noun }
      clue: '«Ada è la postina» oppure «Ines è la postina»?'
      clueMarks: [la postina]
      explanation: L'apposizione «la postina» sta accanto a «Ines» e spiega chi è.
      signs: { postina: nome }
    - id: 212
      type: tapWord
      instruction: tap-apposition-phrase
      prompt: Pinocchio, per strada, incontra Geppetto, il falegname, e sorride.
      options: [Pinocchio, per strada, incontra, Geppetto, il falegname, e sorride]
      answer: il falegname
      hint: commas
      wrongHints:
        {
          Pinocchio: other-thing,
          per strada: when-where,
          incontra: is-verb,
          Geppetto: proper-name,
          e sorride: is-verb,
        }
      clue: '«Per strada» dice dove. Quali parole dicono chi è Geppetto?'
      clueMarks: [Geppetto]
      explanation: "Geppetto è il falegname: «falegname» è l'apposizione. «Per strada» dice solo dove."
      signs: { falegname: nome }
    - id: 213
      type: tapWord
      instruction: tap-apposition-phrase
      prompt: Ogni sera, in cortile, spazzolo Rocco, il mio pony.
      options: [Ogni sera, in cortile, spazzolo, Rocco, il mio pony]
      answer: il mio pony
      hint: commas
      wrongHints: { in cortile: when-where, spazzolo: is-verb, Rocco: proper-name, Ogni sera: when-where }
      clue: '«In cortile» dice dove. Quali parole dicono chi è Rocco?'
      clueMarks: [Rocco]
      explanation: "Rocco è il mio pony: «pony» è l'apposizione. «In cortile» dice solo dove."
      signs: { pony: nome }
    - id: 214
      type: tapWord
      instruction: tap-apposition-phrase
      prompt: Amir, dopo pranzo, aiuta Nora, la libraia.
      options: [Amir, dopo pranzo, aiuta, Nora, la libraia]
      answer: la libraia
      hint: commas
      wrongHints: { dopo pranzo: when-where, aiuta: is-verb, Nora: proper-name }
      clue: «Dopo pranzo» dice quando. Quali parole dicono chi è Nora?
      clueMarks: [Nora]
      explanation: "Nora è la libraia: «libraia» è l'apposizione. «Dopo pranzo» dice solo quando."
      signs: { libraia: nome }
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      prompt: "Il capitano Neri guida la nave.

        Che cos'è «capitano»?"
      look: [capitano]
      options: [Un attributo, Un'apposizione]
      answer: Un'apposizione
      hint: quoted-word
      wrongHints: { Un attributo: who-or-how }
      clue: '«Neri è molto capitano»: si può dire?'
      clueMarks: [Neri]
      explanation: "«Capitano» è un nome e spiega chi è Neri: è un'apposizione."
      signs: { capitano: nome }
    - id: 302
      type: sort
      instruction: sort-cards
      prompt: C'è un'apposizione o un attributo?
      groups: [Apposizione, Attributo]
      options: [la zia Rita, il fiume Arno, la zia simpatica, il fiume lento]
      answer: [il fiume Arno, la zia Rita]
      hint: noun-or-adjective
      clue: 'In «la zia Rita» ci sono due nomi? E in «la zia simpatica»?'
      clueMarks: [simpatica, Rita]
      explanation: 'I nomi «fiume» e «zia» accompagnano un altro nome. «Lento» e «simpatica» sono aggettivi.'
      signs: { <zia> Rita: nome, simpatica: aggettivo, lento: aggettivo }
    - id: 303
      type: tapWord
      instruction: tap-apposition
      picture: magic-wand
      prompt: Il mago Merlino indossa un mantello azzurro.
      say: Il mago Merlino indossa un mantello azzurro.
      options: [Il, mago, Merlino, indossa, un, mantello, azzurro]
      answer: mago
      hint: two-nouns
      wrongHints: { Merlino: proper-name, indossa: is-verb, mantello: other-thing, azzurro: attribute }
      clue: «Merlino è un mantello» non va. Merlino è un…
      clueMarks: [Merlino]
      explanation: Il nome «mago» spiega chi è Merlino. L'aggettivo «azzurro» invece è un attributo.
      signs: { mago: nome, azzurro: aggettivo }
    - id: 304
      type: choice
      instruction: choose-answer
      prompt: "La gentile Irene ci aiuta.

        Che cos'è «gentile»?"
      look: [gentile]
      options: [Un attributo, Un'apposizione]
      answer: Un attributo
      hint: quoted-word
      wrongHints: { Un'apposizione: who-or-how }
      clue: "«Irene è molto gentile»: dice chi è o com'è?"
      clueMarks: [Irene]
      explanation: "«Gentile» è un aggettivo e dice com'è Irene: è un attributo."
      signs: { gentile: aggettivo }
    - id: 305
      type: tapWord
      instruction: tap-attribute
      prompt: Il pittore Giotto disegnò un cerchio perfetto.
      options: [Il, pittore, Giotto, disegnò, un, cerchio, perfetto]
      answer: perfetto
      hint: find-adjective
      wrongHints:
        {
          pittore: apposition,
          Il: needs-adjective,
          Giotto: needs-adjective,
          disegnò: needs-adjective,
          un: needs-adjective,
          cerchio: needs-adjective,
        }
      clue: Una parola dice chi è Giotto. Quale dice com'è il cerchio?
      clueMarks: [Giotto, cerchio]
      explanation: "L'aggettivo «perfetto» dice com'è il cerchio: è un attributo. «Pittore» è un'apposizione."
      signs: { pittore: nome, perfetto: aggettivo }
    - id: 306
      type: sort
      instruction: sort-cards
      prompt: La parola tra virgolette è apposizione o attributo?
      groups: [Apposizione, Attributo]
      options: [il «coraggioso» Ulisse, il «re» Artù, il «vivace» Leo, la «dolce» Nina]
      answer: [il «re» Artù]
      hint: quoted-word
      clue: Puoi dire «molto vivace»? E «molto re»?
      clueMarks: [vivace, re]
      explanation: Solo «re» è un nome. «Vivace», «dolce» e «coraggioso» qui sono aggettivi.
      signs: { re: nome, vivace: aggettivo }
    - id: 307
      type: choice
      instruction: choose-answer
      prompt: "Nilo, un gatto curioso, esplora il tetto.

        Che cos'è «curioso»?"
      look: [curioso]
      options: [Un'apposizione, Un attributo]
      answer: Un attributo
      hint: quoted-word
      wrongHints: { Un'apposizione: who-or-how }
      clue: "«Molto curioso»: dice chi è il gatto o com'è?"
      clueMarks: [gatto]
      explanation: L'aggettivo «curioso» è un attributo. Accompagna «gatto», che è l'apposizione.
      signs: { gatto: nome, curioso: aggettivo }
    - id: 308
      type: tapWord
      instruction: tap-apposition
      prompt: Venezia, città antica, sorge sulla laguna.
      options: [Venezia, città, antica, sorge, sulla, laguna]
      answer: città
      hint: two-nouns
      wrongHints: { Venezia: proper-name, antica: attribute, sorge: is-verb, laguna: other-thing }
      clue: Una parola dice com'è Venezia. Quale dice che cos'è?
      clueMarks: [Venezia]
      explanation: Il nome «città» spiega che cos'è Venezia. L'aggettivo «antica» è un attributo.
      signs: { città: nome, antica: aggettivo }
    - id: 309
      type: sort
      instruction: sort-cards
      prompt: Apposizione o attributo? Guarda la parola tra virgolette.
      groups: [Apposizione, Attributo]
      options: [il «signor» Verdi, un lago «profondo», il «lago» Trasimeno, la «pilota» Sara]
      answer: [il «lago» Trasimeno, il «signor» Verdi, la «pilota» Sara]
      hint: quoted-word
      clue: Puoi dire «molto profondo»? E «molto lago»?
      clueMarks: [profondo, <lago>» Trasimeno]
      explanation: '«Lago», «signor» e «pilota» sono nomi. Solo «profondo» è un aggettivo.'
      signs: { profondo: aggettivo, pilota: nome, signor: nome }
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un'apposizione?
      options: [Mio nonno fischietta spesso., Il nonno Piero fischietta., Un nonno allegro fischietta.]
      answer: Il nonno Piero fischietta.
      hint: two-nouns
      wrongHints:
        { Mio nonno fischietta spesso.: other-thing, Un nonno allegro fischietta.: noun-or-adjective }
      clue: In quale frase «nonno» accompagna un altro nome?
      clueMarks: [nonno]
      explanation: Il nome «nonno» è un'apposizione solo quando accompagna un altro nome, come «Piero».
      signs: { <nonno> Piero: nome }
    - id: 311
      type: tapWord
      instruction: tap-attribute
      picture: sports-medal
      prompt: La famosa atleta Nadia vince la gara.
      say: La famosa atleta Nadia vince la gara.
      options: [La, famosa, atleta, Nadia, vince, la, gara]
      answer: famosa
      hint: find-adjective
      wrongHints:
        {
          atleta: apposition,
          La: needs-adjective,
          Nadia: needs-adjective,
          vince: needs-adjective,
          la: needs-adjective,
          gara: needs-adjective,
        }
      clue: Due parole accompagnano «Nadia». Quale dice com'è?
      clueMarks: [Nadia]
      explanation: "L'aggettivo «famosa» dice com'è l'atleta: è un attributo. «Atleta» è un'apposizione."
      signs: { famosa: aggettivo, atleta: nome }
    - id: 312
      type: choice
      instruction: choose-answer
      prompt: "Elsa, un'abile sarta, cuce un vestito.

        Che cos'è «sarta»?"
      look: [sarta]
      options: [Un attributo, Un'apposizione]
      answer: Un'apposizione
      hint: quoted-word
      wrongHints: { Un attributo: who-or-how }
      clue: «Molto abile» si può dire. E «molto sarta»?
      clueMarks: [Elsa]
      explanation: "«Sarta» è un nome e spiega chi è Elsa: è un'apposizione. L'attributo è «abile»."
      signs: { abile: aggettivo, sarta: nome }
