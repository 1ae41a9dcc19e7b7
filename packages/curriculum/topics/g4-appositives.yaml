title: L'apposizione
order: 11
picture: label
rule: L'apposizione è un nome che accompagna un altro nome e spiega chi è o che cos'è. Può stare prima del nome oppure dopo, tra virgole. L'attributo invece è un aggettivo.
example: In «il fiume Po», il nome «fiume» è l'apposizione di «Po».
instructions:
  tap-apposition: Tocca il nome che fa da apposizione.
  tap-apposition-phrase: Tocca il gruppo di parole con l'apposizione.
  tap-attribute: Tocca l'attributo.
hints:
  two-nouns: Cerca due nomi vicini che indicano la stessa persona o cosa. Uno spiega l'altro.
  proper-name: Questo è il nome che viene spiegato. Cerca il nome che dice chi è o che cos'è.
  is-verb: Qui c'è un verbo, che fa da predicato. L'apposizione invece è un nome.
  other-thing: L'apposizione e il nome che ha accanto indicano la stessa persona o cosa. È così qui?
  commas: Guarda le virgole. Cerca le parole che spiegano meglio il nome detto prima.
  noun-or-adjective: Guarda la parola che accompagna il nome. È un altro nome oppure un aggettivo?
  attribute: L'attributo è un aggettivo e dice com'è. Guarda quale parola dice chi è o che cos'è.
  apposition: L'apposizione è un nome e dice chi è o che cos'è. Guarda quale parola dice com'è.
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
      explanation: "Il nome «fiume» spiega che cos'è il Tevere: è un'apposizione."
    - id: 102
      type: tapWord
      instruction: tap-apposition
      prompt: La maestra Anna legge una fiaba.
      options: [La, maestra, Anna, legge, una, fiaba]
      answer: maestra
      hint: two-nouns
      wrongHints: { Anna: proper-name, legge: is-verb, fiaba: other-thing }
      explanation: "Il nome «maestra» spiega chi è Anna: è un'apposizione."
    - id: 103
      type: trueFalse
      instruction: true-false
      prompt: "Lo zio Karim cucina.\n«Zio» è un'apposizione."
      answer: Vero
      hint: two-nouns
      explanation: "Il nome «zio» accompagna «Karim» e spiega chi è: è un'apposizione."
    - id: 104
      type: tapWord
      instruction: tap-apposition
      prompt: Il vulcano Etna fuma.
      options: [Il, vulcano, Etna, fuma]
      answer: vulcano
      hint: two-nouns
      wrongHints: { Etna: proper-name, fuma: is-verb }
      explanation: "Il nome «vulcano» spiega che cos'è l'Etna: è un'apposizione."
    - id: 105
      type: choice
      instruction: choose-word
      prompt: "Il cane Argo rosicchia un osso.\nQual è l'apposizione?"
      options: [Argo, osso, cane]
      answer: cane
      hint: two-nouns
      wrongHints: { Argo: proper-name, osso: other-thing }
      explanation: "Il nome «cane» spiega chi è Argo: è un'apposizione."
    - id: 106
      type: trueFalse
      instruction: true-false
      prompt: "Il gatto beve il latte.\n«Gatto» è un'apposizione."
      answer: Falso
      hint: two-nouns
      explanation: '«Gatto» non accompagna un altro nome. In questa frase è il soggetto.'
    - id: 107
      type: tapWord
      instruction: tap-apposition
      prompt: La dottoressa Conti visita un bambino.
      options: [La, dottoressa, Conti, visita, un, bambino]
      answer: dottoressa
      hint: two-nouns
      wrongHints: { Conti: proper-name, visita: is-verb, bambino: other-thing }
      explanation: "Il nome «dottoressa» accompagna il cognome «Conti» e spiega chi è: è un'apposizione."
    - id: 108
      type: tapWord
      instruction: tap-apposition
      prompt: Gli alpinisti scalano il monte Cervino.
      options: [Gli, alpinisti, scalano, il, monte, Cervino]
      answer: monte
      hint: two-nouns
      wrongHints: { alpinisti: other-thing, scalano: is-verb, Cervino: proper-name }
      explanation: "Il nome «monte» spiega che cos'è il Cervino: è un'apposizione."
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: "Il poeta Dante nacque a Firenze.\n«Poeta» è un'apposizione."
      answer: Vero
      hint: two-nouns
      explanation: "Il nome «poeta» accompagna «Dante» e spiega chi è: è un'apposizione."
    - id: 110
      type: choice
      instruction: choose-word
      prompt: "Il pianeta Saturno ha gli anelli.\nQual è l'apposizione?"
      options: [anelli, pianeta, Saturno]
      answer: pianeta
      hint: two-nouns
      wrongHints: { Saturno: proper-name, anelli: other-thing }
      explanation: "Il nome «pianeta» spiega che cos'è Saturno: è un'apposizione."
    - id: 111
      type: trueFalse
      instruction: true-false
      prompt: "La nonna Lina pota le rose.\n«Rose» è un'apposizione."
      answer: Falso
      hint: two-nouns
      explanation: "«Rose» dice che cosa pota la nonna. L'apposizione è «nonna», che spiega chi è Lina."
    - id: 112
      type: tapWord
      instruction: tap-apposition
      prompt: Ho scritto una lettera al cugino Davide.
      options: [Ho, scritto, una, lettera, al, cugino, Davide]
      answer: cugino
      hint: two-nouns
      wrongHints: { scritto: is-verb, lettera: other-thing, Davide: proper-name }
      explanation: "Il nome «cugino» spiega chi è Davide: è un'apposizione."
  2:
    - id: 201
      type: tapWord
      instruction: tap-apposition-phrase
      prompt: Fido, il cane di Ada, scava una buca.
      options: [Fido, il cane di Ada, scava, una buca]
      answer: il cane di Ada
      hint: commas
      wrongHints: { Fido: proper-name, scava: is-verb, una buca: other-thing }
      explanation: Le parole tra le virgole spiegano chi è Fido. Il nome «cane» è l'apposizione.
    - id: 202
      type: choice
      instruction: choose-word
      prompt: "Mei, mia cugina, suona il violino.\nQual è l'apposizione?"
      options: [violino, suona, cugina, Mei]
      answer: cugina
      hint: commas
      wrongHints: { Mei: proper-name, violino: other-thing, suona: is-verb }
      explanation: "Il nome «cugina», tra le virgole, spiega chi è Mei: è un'apposizione."
    - id: 203
      type: tapWord
      instruction: tap-apposition-phrase
      prompt: Roma, la capitale d'Italia, accoglie molti turisti.
      options: [Roma, la capitale d'Italia, accoglie, molti turisti]
      answer: la capitale d'Italia
      hint: commas
      wrongHints: { Roma: proper-name, accoglie: is-verb, molti turisti: other-thing }
      explanation: Le parole tra le virgole spiegano che cos'è Roma. Il nome «capitale» è l'apposizione.
    - id: 204
      type: trueFalse
      instruction: true-false
      prompt: "Ugo, il fornaio, impasta.\n«Il fornaio» è un'apposizione."
      answer: Vero
      hint: commas
      explanation: "«Il fornaio» spiega chi è Ugo. Sono la stessa persona: è un'apposizione."
    - id: 205
      type: tapWord
      instruction: tap-apposition-phrase
      prompt: Marta, la nostra allenatrice, porta i palloni.
      options: [Marta, la nostra allenatrice, porta, i palloni]
      answer: la nostra allenatrice
      hint: commas
      wrongHints: { Marta: proper-name, porta: is-verb, i palloni: other-thing }
      explanation: Le parole tra le virgole spiegano chi è Marta. Il nome «allenatrice» è l'apposizione.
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
      explanation: "«La cuoca» spiega chi è Sofia: è un'apposizione. Le virgole da sole non bastano."
    - id: 207
      type: tapWord
      instruction: tap-apposition-phrase
      prompt: Il ghepardo, un felino africano, vive nella savana.
      options: [Il ghepardo, un felino africano, vive, nella savana]
      answer: un felino africano
      hint: commas
      wrongHints: { Il ghepardo: proper-name, vive: is-verb, nella savana: other-thing }
      explanation: Le parole tra le virgole spiegano che cos'è il ghepardo. «Felino» è l'apposizione.
    - id: 208
      type: trueFalse
      instruction: true-false
      prompt: "Compro mele, pere e uva.\n«Pere» è un'apposizione."
      answer: Falso
      hint: commas
      explanation: Le pere non spiegano che cosa sono le mele. Qui la virgola separa i nomi di un elenco.
    - id: 209
      type: choice
      instruction: choose-word
      prompt: "Omar, il portiere, para un rigore.\nQual è l'apposizione?"
      options: [rigore, portiere, para, Omar]
      answer: portiere
      hint: commas
      wrongHints: { Omar: proper-name, rigore: other-thing, para: is-verb }
      explanation: "Il nome «portiere», tra le virgole, spiega chi è Omar: è un'apposizione."
    - id: 210
      type: tapWord
      instruction: tap-apposition-phrase
      prompt: I turisti visitano Capri, un'isola della Campania.
      options: [I turisti, visitano, Capri, un'isola della Campania]
      answer: un'isola della Campania
      hint: commas
      wrongHints: { I turisti: other-thing, visitano: is-verb, Capri: proper-name }
      explanation: Le parole dopo la virgola spiegano che cos'è Capri. Il nome «isola» è l'apposizione.
    - id: 211
      type: choice
      instruction: choose-word
      prompt: "Leo saluta Ines, la postina.\nL'apposizione spiega chi è…"
      options: [Leo, Ines]
      answer: Ines
      hint: commas
      wrongHints: { Leo: other-thing }
      explanation: L'apposizione «la postina» sta accanto a «Ines» e spiega chi è.
    - id: 212
      type: tapWord
      instruction: tap-apposition-phrase
      prompt: Pinocchio, un burattino di legno, incontra la fata.
      options: [Pinocchio, un burattino di legno, incontra, la fata]
      answer: un burattino di legno
      hint: commas
      wrongHints: { Pinocchio: proper-name, incontra: is-verb, la fata: other-thing }
      explanation: Le parole tra le virgole spiegano chi è Pinocchio. Il nome «burattino» è l'apposizione.
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      prompt: "Il capitano Neri guida la nave.\nChe cos'è «capitano»?"
      options: [Un attributo, Un'apposizione]
      answer: Un'apposizione
      hint: noun-or-adjective
      wrongHints: { Un attributo: attribute }
      explanation: "«Capitano» è un nome e spiega chi è Neri: è un'apposizione."
    - id: 302
      type: sort
      instruction: sort-cards
      prompt: C'è un'apposizione o un attributo?
      groups: [Apposizione, Attributo]
      options: [la zia Rita, il fiume Arno, la zia simpatica, il fiume lento]
      answer: [il fiume Arno, la zia Rita]
      hint: noun-or-adjective
      explanation: I nomi «fiume» e «zia» spiegano Arno e Rita. «Lento» e «simpatica» sono aggettivi.
    - id: 303
      type: tapWord
      instruction: tap-apposition
      prompt: Il mago Merlino indossa un mantello azzurro.
      options: [Il, mago, Merlino, indossa, un, mantello, azzurro]
      answer: mago
      hint: noun-or-adjective
      wrongHints: { Merlino: proper-name, indossa: is-verb, mantello: other-thing, azzurro: attribute }
      explanation: Il nome «mago» spiega chi è Merlino. L'aggettivo «azzurro» invece è un attributo.
    - id: 304
      type: choice
      instruction: choose-answer
      prompt: "La gentile Irene ci aiuta.\nChe cos'è «gentile»?"
      options: [Un attributo, Un'apposizione]
      answer: Un attributo
      hint: noun-or-adjective
      wrongHints: { Un'apposizione: apposition }
      explanation: "«Gentile» è un aggettivo e dice com'è Irene: è un attributo."
    - id: 305
      type: tapWord
      instruction: tap-attribute
      prompt: Il pittore Giotto disegnò un cerchio perfetto.
      options: [Il, pittore, Giotto, disegnò, un, cerchio, perfetto]
      answer: perfetto
      hint: noun-or-adjective
      wrongHints: { pittore: apposition }
      explanation: L'aggettivo «perfetto» è un attributo. Il nome «pittore» invece è un'apposizione.
    - id: 306
      type: sort
      instruction: sort-cards
      prompt: La parola tra virgolette è apposizione o attributo?
      groups: [Apposizione, Attributo]
      options: [il «coraggioso» Ulisse, il «re» Artù, il «vivace» Leo, la «dolce» Nina]
      answer: [il «re» Artù]
      hint: noun-or-adjective
      explanation: Solo «re» è un nome. «Vivace», «dolce» e «coraggioso» qui sono aggettivi.
    - id: 307
      type: choice
      instruction: choose-answer
      prompt: "Nilo, un gatto curioso, esplora il tetto.\nChe cos'è «curioso»?"
      options: [Un'apposizione, Un attributo]
      answer: Un attributo
      hint: noun-or-adjective
      wrongHints: { Un'apposizione: apposition }
      explanation: L'aggettivo «curioso» è un attributo. Accompagna «gatto», che è l'apposizione.
    - id: 308
      type: tapWord
      instruction: tap-apposition
      prompt: Venezia, città antica, sorge sulla laguna.
      options: [Venezia, città, antica, sorge, sulla, laguna]
      answer: città
      hint: noun-or-adjective
      wrongHints: { Venezia: proper-name, antica: attribute, sorge: is-verb, laguna: other-thing }
      explanation: Il nome «città» spiega che cos'è Venezia. L'aggettivo «antica» è un attributo.
    - id: 309
      type: sort
      instruction: sort-cards
      prompt: Apposizione o attributo? Guarda la parola tra virgolette.
      groups: [Apposizione, Attributo]
      options: [il «signor» Verdi, un lago «profondo», il «lago» Trasimeno, la «pilota» Sara]
      answer: [il «lago» Trasimeno, il «signor» Verdi, la «pilota» Sara]
      hint: noun-or-adjective
      explanation: '«Lago», «signor» e «pilota» sono nomi. Solo «profondo» è un aggettivo.'
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un'apposizione?
      options: [Mio nonno fischietta spesso., Il nonno Piero fischietta., Un nonno allegro fischietta.]
      answer: Il nonno Piero fischietta.
      hint: noun-or-adjective
      wrongHints: { Mio nonno fischietta spesso.: two-nouns, Un nonno allegro fischietta.: attribute }
      explanation: Il nome «nonno» è un'apposizione solo quando accompagna un altro nome, come «Piero».
    - id: 311
      type: tapWord
      instruction: tap-attribute
      prompt: La famosa atleta Nadia vince la gara.
      options: [La, famosa, atleta, Nadia, vince, la, gara]
      answer: famosa
      hint: noun-or-adjective
      wrongHints: { atleta: apposition }
      explanation: L'aggettivo «famosa» è un attributo. Il nome «atleta» è l'apposizione di «Nadia».
    - id: 312
      type: choice
      instruction: choose-answer
      prompt: "Elsa, un'abile sarta, cuce un vestito.\nChe cos'è «sarta»?"
      options: [Un attributo, Un'apposizione]
      answer: Un'apposizione
      hint: noun-or-adjective
      wrongHints: { Un attributo: attribute }
      explanation: "«Sarta» è un nome e spiega chi è Elsa: è un'apposizione. L'attributo è «abile»."
