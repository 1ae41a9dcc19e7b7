title: L'attributo
order: 11
picture: artist-palette
restsOn: [g2-adjectives, g2-subject-predicate]
rule: L'attributo è un aggettivo che accompagna un nome, nel soggetto o in un complemento. L'aggettivo che forma il predicato con il verbo essere è invece il nome del predicato.
instructions:
  tap-attribute: Tocca l'attributo.
  tap-predicative: Tocca il nome del predicato.
hints:
  find-adjective: Trova i nomi della frase. Poi cerca l'aggettivo che accompagna uno di loro.
  is-noun: Questa parola è un nome. L'attributo è l'aggettivo che accompagna un nome.
  is-verb: Questa parola è un verbo e fa parte del predicato. Cerca un aggettivo.
  which-noun: Trova il nome che l'aggettivo accompagna. Che compito ha quel nome nella frase?
  subject-check: Trova il verbo e chiediti chi fa l'azione. L'aggettivo accompagna proprio quel nome?
  remove: Togli l'aggettivo. Se la frase resta incompleta, faceva parte del predicato.
  with-essere: 'Il nome del predicato completa il verbo essere. Guarda dove sta questo aggettivo.'
  with-noun: "L'attributo accompagna un nome. Guarda se questo aggettivo completa il verbo essere."
  remove-each: Togli un aggettivo alla volta. Se la frase resta completa, hai tolto un attributo.
  predicative: Qui il nome del predicato è un aggettivo. Se lo togli, alla frase manca un pezzo.
  time-check: Il complemento di tempo dice quando. Il nome accanto all'aggettivo indica un momento?
lessons:
  1:
    schema:
      - sign: aggettivo
        term: Attributo
        test: "È un aggettivo che accompagna un nome. Chiedi: com'è? quale?"
        example: Il topo <grigio:aggettivo> scappa.
      - picture: left-right-arrow
        term: Prima o dopo il nome
        test: 'Prova a toglierlo: la frase resta completa.'
        example: Un <grosso:aggettivo> topo scappa. Un topo scappa.
      - picture: key
        term: Anche mio, tuo, suo
        test: 'Sono aggettivi: accanto a un nome sono attributi.'
        example: <Tuo:aggettivo> fratello ride.
    steps:
      - lapis: "Cerco l'attributo. Prima trovo il nome: «orso»."
        show: Un <orso:nome> bruno dorme.
        picture: bear
      - lapis: Com'è l'orso? Bruno. Questo aggettivo accompagna il nome.
        show: Un <orso:nome> <bruno> dorme.
        picture: bear
        silent: yes
      - lapis: Un aggettivo che accompagna un nome si chiama attributo.
        show: 'Un orso <bruno:aggettivo> dorme.

          Attributo: bruno'
        picture: bear
        silent: yes
    practice:
      lapis: Ora prova tu. Com'è la balena? Tocca «grande».
      type: tapWord
      prompt: Una grande balena nuota.
      options: [Una, grande, balena, nuota]
      answer: grande
      explanation: "L'aggettivo «grande» accompagna il nome «balena»: è un attributo."
      signs: { grande: aggettivo }
  2:
    schema:
      - sign: soggetto
        term: Attributo del soggetto
        test: Il suo nome dice chi fa l'azione, anche dopo il verbo.
        example: Arriva un cuoco <allegro:aggettivo>.
      - sign: complemento
        term: Del complemento oggetto
        test: "Il suo nome riceve l'azione: chi? che cosa?"
        example: Il cuoco taglia una torta <enorme:aggettivo>.
      - picture: compass
        term: Di un altro complemento
        test: Il suo nome dice dove (luogo), quando (tempo), con chi.
        example: Il cuoco lavora in una cucina <pulita:aggettivo>.
    steps:
      - lapis: "Trovo l'aggettivo: «dolce». Accompagna il nome «carota»."
        show: 'Il coniglio mangia

          una <carota:nome> <dolce:aggettivo>.'
        picture: carrot
      - lapis: 'Mangia che cosa? Una carota: è il complemento oggetto.'
        show: '<Il coniglio:soggetto> mangia

          <una carota:complemento> dolce.'
        picture: carrot
        silent: yes
      - lapis: '«Dolce» va con la carota: è attributo del complemento oggetto.'
        show: 'Il coniglio mangia

          <una carota dolce:complemento>.'
        picture: carrot
        silent: yes
    practice:
      lapis: Ora prova tu. Com'è il prato? Tocca «fiorito».
      type: tapWord
      prompt: Il coniglio salta nel prato fiorito.
      options: [Il, coniglio, salta, nel, prato, fiorito]
      answer: fiorito
      explanation: "«Fiorito» accompagna «nel prato»: è l'attributo del complemento di luogo."
      signs: { fiorito: aggettivo }
  3:
    schema:
      - sign: aggettivo
        term: Attributo
        test: Accompagna un nome. Se lo togli, la frase resta completa.
        example: Il gatto <bianco:aggettivo> gioca. Il gatto gioca.
      - sign: predicato
        term: Nome del predicato
        test: Sta nel predicato, con «essere». Senza, manca un pezzo.
        example: Il gatto <è bianco:predicato>. Il gatto è…
    steps:
      - lapis: Qui ci sono due aggettivi. Provo a toglierli, uno alla volta.
        show: La mela <rossa> è <dolce>.
        picture: red-apple
      - lapis: 'Tolgo «rossa» e la frase resta completa: «rossa» è un attributo.'
        show: La mela è <dolce>.
        picture: red-apple
      - lapis: 'Tolgo «dolce» e manca un pezzo: «dolce» è il nome del predicato.'
        show: La mela <rossa:aggettivo> è ___.
        picture: red-apple
        aloud: La mela rossa è…
    practice:
      lapis: "Ora prova tu. «Il limone è aspro» è completa: tocca l'attributo «giallo»."
      type: tapWord
      prompt: Il limone giallo è aspro.
      options: [Il, limone, giallo, è, aspro]
      answer: giallo
      explanation: '«Giallo» accompagna «limone»: è un attributo. «Aspro» è il nome del predicato.'
      signs: { giallo: aggettivo, è aspro: predicato }
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-attribute
      prompt: La palla rossa rotola.
      options: [La, palla, rossa, rotola]
      answer: rossa
      hint: find-adjective
      wrongHints: { palla: is-noun, rotola: is-verb }
      clue: Il nome è «palla». Com'è la palla?
      clueMarks: [palla]
      explanation: "L'aggettivo «rossa» accompagna il soggetto «la palla»: è un attributo."
      signs: { palla: nome, rossa: aggettivo }
    - id: 102
      type: tapWord
      instruction: tap-attribute
      picture: hedgehog
      prompt: Un piccolo riccio attraversa il sentiero.
      say: Un piccolo riccio attraversa il sentiero.
      options: [Un, piccolo, riccio, attraversa, il, sentiero]
      answer: piccolo
      hint: find-adjective
      wrongHints: { riccio: is-noun, attraversa: is-verb, sentiero: is-noun }
      clue: Il nome è «riccio». Com'è il riccio?
      clueMarks: [riccio]
      explanation: "L'aggettivo «piccolo» accompagna il soggetto «un riccio»: è un attributo."
      signs: { piccolo: aggettivo, riccio: nome }
    - id: 103
      type: trueFalse
      instruction: true-false
      prompt: 'Il vento gelido soffia.

        «Gelido» è un attributo.'
      look: [Gelido]
      answer: Vero
      hint: find-adjective
      clue: «Gelido» dice com'è il vento o che cosa fa?
      clueMarks: [vento]
      explanation: '«Gelido» è un aggettivo e accompagna il soggetto «il vento»: è un attributo.'
      signs: { vento: nome, gelido: aggettivo }
    - id: 104
      type: tapWord
      instruction: tap-attribute
      picture: fallen-leaf
      prompt: Le foglie secche cadono dai rami.
      say: Le foglie secche cadono dai rami.
      options: [Le, foglie, secche, cadono, dai, rami]
      answer: secche
      hint: find-adjective
      wrongHints: { foglie: is-noun, cadono: is-verb, rami: is-noun }
      clue: Il nome è «foglie». Come sono le foglie?
      clueMarks: [foglie]
      explanation: "L'aggettivo «secche» accompagna il soggetto «le foglie»: è un attributo."
      signs: { foglie: nome, secche: aggettivo }
    - id: 105
      type: choice
      instruction: choose-word
      picture: bread
      prompt: "Il pane caldo profuma.

        Qual è l'attributo?"
      say: Il pane caldo profuma. Qual è l'attributo?
      options: [pane, profuma, caldo]
      answer: caldo
      hint: find-adjective
      wrongHints: { pane: is-noun, profuma: is-verb }
      clue: Il nome è «pane». Com'è il pane?
      clueMarks: [pane]
      explanation: "L'aggettivo «caldo» accompagna il soggetto «il pane»: è un attributo."
      signs: { pane: nome, caldo: aggettivo }
    - id: 106
      type: trueFalse
      instruction: true-false
      prompt: 'La rana verde salta.

        «Rana» è un attributo.'
      look: [Rana]
      answer: Falso
      hint: find-adjective
      clue: «Rana» dice com'è qualcuno o è il nome di un animale?
      clueMarks: [rana]
      explanation: "«Rana» è il nome che fa da soggetto. L'attributo è l'aggettivo «verde»."
      signs: { rana: nome, verde: aggettivo }
    - id: 107
      type: tapWord
      instruction: tap-attribute
      picture: sailboat
      prompt: La vecchia barca torna in porto.
      say: La vecchia barca torna in porto.
      options: [La, vecchia, barca, torna, in, porto]
      answer: vecchia
      hint: find-adjective
      wrongHints: { barca: is-noun, torna: is-verb, porto: is-noun }
      clue: Com'è la barca? Guarda anche prima del nome.
      clueMarks: [barca]
      explanation: '«Vecchia» sta prima del nome «barca» e lo descrive: è un attributo del soggetto.'
      signs: { vecchia: aggettivo, barca: nome }
    - id: 108
      type: tapWord
      instruction: tap-attribute
      prompt: Mia cugina suona il flauto.
      options: [Mia, cugina, suona, il, flauto]
      answer: Mia
      hint: find-adjective
      wrongHints: { cugina: is-noun, suona: is-verb, flauto: is-noun }
      clue: Quale parola dice di chi è la cugina?
      clueMarks: [cugina]
      explanation: "Anche l'aggettivo possessivo «mia» è un attributo: accompagna il soggetto «cugina»."
      signs: { Mia: aggettivo, cugina: nome }
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: 'Una forte pioggia bagna i campi.

        «Forte» è un attributo.'
      look: [Forte]
      answer: Vero
      hint: find-adjective
      clue: «Forte» dice com'è la pioggia o che cosa fa?
      clueMarks: [pioggia]
      explanation: '«Forte» è un aggettivo e accompagna il soggetto «una pioggia»: è un attributo.'
      signs: { forte: aggettivo, pioggia: nome }
    - id: 110
      type: choice
      instruction: choose-word
      prompt: "I cuccioli affamati abbaiano.

        Qual è l'attributo?"
      options: [abbaiano, affamati, cuccioli]
      answer: affamati
      hint: find-adjective
      wrongHints: { cuccioli: is-noun, abbaiano: is-verb }
      clue: Quale parola dice come sono i cuccioli?
      clueMarks: [cuccioli]
      explanation: "L'aggettivo «affamati» accompagna il soggetto «i cuccioli»: è un attributo."
      signs: { cuccioli: nome, affamati: aggettivo }
    - id: 111
      type: trueFalse
      instruction: true-false
      prompt: 'La luna piena splende.

        «Splende» è un attributo.'
      look: [Splende]
      answer: Falso
      hint: find-adjective
      clue: «Splende» dice com'è la luna o che cosa fa?
      clueMarks: [luna]
      explanation: "«Splende» è il predicato. L'attributo è l'aggettivo «piena», che accompagna «luna»."
      signs: { piena: aggettivo, splende: verbo }
    - id: 112
      type: tapWord
      instruction: tap-attribute
      picture: glowing-star
      prompt: Nel cielo brilla una stella luminosa.
      say: Nel cielo brilla una stella luminosa.
      options: [Nel, cielo, brilla, una, stella, luminosa]
      answer: luminosa
      hint: find-adjective
      wrongHints: { cielo: is-noun, brilla: is-verb, stella: is-noun }
      clue: Che cosa brilla? Una stella. E com'è?
      clueMarks: [stella]
      explanation: Il soggetto «una stella» è dopo il verbo. L'aggettivo «luminosa» è il suo attributo.
      signs: { stella: nome, luminosa: aggettivo }
  2:
    - id: 201
      type: tapWord
      instruction: tap-attribute
      picture: scarf
      prompt: Fatima indossa una sciarpa gialla.
      say: Fatima indossa una sciarpa gialla.
      options: [Fatima, indossa, una, sciarpa, gialla]
      answer: gialla
      hint: find-adjective
      wrongHints: { indossa: is-verb, sciarpa: is-noun, Fatima: is-noun }
      clue: Fatima indossa una sciarpa. Com'è la sciarpa?
      clueMarks: [sciarpa]
      explanation: "«Gialla» accompagna «una sciarpa»: è l'attributo del complemento oggetto."
      signs: { sciarpa: nome, gialla: aggettivo }
    - id: 202
      type: choice
      instruction: choose-answer
      prompt: 'Leo legge un libro buffo.

        «Buffo» è attributo…'
      look: [Buffo]
      options: [del soggetto, del complemento oggetto]
      answer: del complemento oggetto
      hint: which-noun
      wrongHints: { del soggetto: subject-check }
      clue: È buffo Leo o il libro? E chi fa l'azione?
      clueMarks: [Leo, un libro]
      explanation: '«Buffo» accompagna «un libro», che è il complemento oggetto.'
      signs: { Leo: soggetto, un libro buffo: complemento }
    - id: 203
      type: tapWord
      instruction: tap-attribute
      prompt: I delfini nuotano nel mare calmo.
      options: [I, delfini, nuotano, nel, mare, calmo]
      answer: calmo
      hint: find-adjective
      wrongHints: { delfini: is-noun, nuotano: is-verb, mare: is-noun }
      clue: I delfini nuotano nel mare. Com'è il mare?
      clueMarks: [mare]
      explanation: "«Calmo» accompagna «nel mare»: è l'attributo del complemento di luogo."
      signs: { mare: nome, calmo: aggettivo }
    - id: 204
      type: sort
      instruction: sort-sentences
      prompt: L'attributo è nel soggetto o in un complemento?
      groups: [Soggetto, Complemento]
      options: [Arriva un treno lento., Ada beve latte caldo., Il cane nero abbaia., Ugo ha guanti nuovi.]
      answer: [Il cane nero abbaia., Arriva un treno lento.]
      hint: which-noun
      clue: "«Il cane nero» fa l'azione o la riceve? E «latte caldo»?"
      clueMarks: [nero, caldo]
      explanation: '«Nero» e «lento» sono nel soggetto. «Caldo» e «nuovi» sono nel complemento oggetto.'
      signs: { Il cane nero: soggetto, latte caldo: complemento }
    - id: 205
      type: tapWord
      instruction: tap-attribute
      prompt: La zia racconta una lunga fiaba.
      options: [La, zia, racconta, una, lunga, fiaba]
      answer: lunga
      hint: find-adjective
      wrongHints: { zia: is-noun, racconta: is-verb, fiaba: is-noun }
      clue: Com'è la fiaba? Guarda anche prima del nome.
      clueMarks: [fiaba]
      explanation: "«Lunga» accompagna «una fiaba»: è l'attributo del complemento oggetto."
      signs: { lunga: aggettivo, fiaba: nome }
    - id: 206
      type: trueFalse
      instruction: true-false
      prompt: 'Dormo in un letto comodo.

        «Comodo» è attributo del soggetto.'
      look: [Comodo]
      answer: Falso
      hint: which-noun
      clue: '«Comodo» descrive il letto. È il letto che dorme?'
      clueMarks: [Dormo, letto]
      explanation: "«Comodo» accompagna «in un letto»: è l'attributo del complemento di luogo."
      signs: { in un letto comodo: complemento }
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: 'Ada gioca con un nuovo amico.

        «Nuovo» è attributo…'
      look: [Nuovo]
      options: [di un complemento, del soggetto]
      answer: di un complemento
      hint: which-noun
      wrongHints: { del soggetto: subject-check }
      clue: '«Nuovo» accompagna «amico». È lui il soggetto?'
      clueMarks: [Ada, amico]
      explanation: '«Nuovo» accompagna «con un amico», che è il complemento di compagnia.'
      signs: { Ada: soggetto, con un nuovo amico: complemento }
    - id: 208
      type: tapWord
      instruction: tap-attribute
      prompt: Il pittore dipinge con un pennello sottile.
      options: [Il, pittore, dipinge, con, un, pennello, sottile]
      answer: sottile
      hint: find-adjective
      wrongHints: { pittore: is-noun, dipinge: is-verb, pennello: is-noun }
      clue: Il pittore usa un pennello. Com'è il pennello?
      clueMarks: [pennello]
      explanation: "«Sottile» accompagna «con un pennello»: è l'attributo del complemento di mezzo."
      signs: { pennello: nome, sottile: aggettivo }
    - id: 209
      type: trueFalse
      instruction: true-false
      prompt: 'Ivo sbuccia una pera matura.

        «Matura» accompagna il complemento oggetto.'
      look: [Matura]
      answer: Vero
      hint: which-noun
      clue: '«Matura» descrive la pera. Ivo sbuccia che cosa?'
      clueMarks: [sbuccia, pera]
      explanation: Ivo sbuccia che cosa? «Una pera» è il complemento oggetto e «matura» è il suo attributo.
      signs: { Ivo: soggetto, una pera matura: complemento }
    - id: 210
      type: choice
      instruction: choose-answer
      prompt: 'Il ghiro vive in un tronco cavo.

        «Cavo» è attributo…'
      look: [Cavo]
      options: [del complemento di tempo, del complemento di luogo, del soggetto]
      answer: del complemento di luogo
      hint: which-noun
      wrongHints: { del soggetto: subject-check, del complemento di tempo: time-check }
      clue: '«Cavo» descrive il tronco. «In un tronco» dice chi, dove o quando?'
      clueMarks: [in un tronco]
      explanation: '«Cavo» accompagna «in un tronco», che dice dove vive il ghiro.'
      signs: { Il ghiro: soggetto, in un tronco cavo: complemento }
    - id: 211
      type: tapWord
      instruction: tap-attribute
      prompt: Diego scrive una cartolina ai suoi nonni.
      options: [Diego, scrive, una, cartolina, ai, suoi, nonni]
      answer: suoi
      hint: find-adjective
      wrongHints: { scrive: is-verb, cartolina: is-noun, nonni: is-noun, Diego: is-noun }
      clue: Quale parola dice di chi sono i nonni?
      clueMarks: [nonni]
      explanation: "L'aggettivo «suoi» accompagna «ai nonni»: è l'attributo del complemento di termine."
      signs: { suoi: aggettivo, nonni: nome }
    - id: 212
      type: sort
      instruction: sort-sentences
      prompt: L'attributo accompagna il soggetto o un complemento?
      groups: [Soggetto, Complemento]
      options: [Vivo in una via larga., Lia ha un gatto rosso., Compro pane fresco., Passa un lungo corteo.]
      answer: [Passa un lungo corteo.]
      hint: which-noun
      clue: Il corteo fa l'azione o la riceve? E il pane?
      clueMarks: [corteo, pane]
      explanation: '«Lungo» accompagna il soggetto «un corteo». Gli altri aggettivi sono in un complemento.'
      signs: { un lungo corteo: soggetto, pane fresco: complemento }
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      prompt: "La minestra è calda.

        Che cos'è «calda»?"
      look: [calda]
      options: [Il nome del predicato, Un attributo]
      answer: Il nome del predicato
      hint: remove
      wrongHints: { Un attributo: with-noun }
      clue: 'Tolgo «calda»: «La minestra è». La frase è completa?'
      clueMarks: [è]
      explanation: '«Calda» completa il verbo essere: è il nome del predicato.'
      signs: { è calda: predicato }
    - id: 302
      type: choice
      instruction: choose-answer
      prompt: "La giacca blu è nell'armadio.

        Che cos'è «blu»?"
      look: [blu]
      options: [Il nome del predicato, Un attributo]
      answer: Un attributo
      hint: remove
      wrongHints: { Il nome del predicato: with-essere }
      clue: "«La giacca è nell'armadio»: la frase è completa?"
      clueMarks: [giacca]
      explanation: '«Blu» accompagna il nome «giacca»: è un attributo. Qui «è» vuol dire si trova.'
      signs: { giacca: nome, blu: aggettivo }
    - id: 303
      type: tapWord
      instruction: tap-attribute
      prompt: Il maglione verde è morbido.
      options: [Il, maglione, verde, è, morbido]
      answer: verde
      hint: remove-each
      wrongHints: { maglione: is-noun, è: is-verb, morbido: with-essere }
      clue: '«Il maglione è morbido» ha senso? E «Il maglione verde è»?'
      clueMarks: [verde, morbido]
      explanation: '«Verde» accompagna «maglione»: è un attributo. «Morbido» è il nome del predicato.'
      signs: { verde: aggettivo, è morbido: predicato }
    - id: 304
      type: sort
      instruction: sort-sentences
      prompt: L'aggettivo è attributo o nome del predicato?
      groups: [Attributo, Nel predicato]
      options: [Bevo acqua fresca., L'acqua è fresca., Il mare è blu., Il mare blu luccica.]
      answer: [Il mare blu luccica., Bevo acqua fresca.]
      hint: remove
      clue: "Togli «fresca»: «Bevo acqua» è completa? E «L'acqua è»?"
      clueMarks: [fresca]
      explanation: In «è blu» ed «è fresca» l'aggettivo completa il verbo. Accanto al nome è un attributo.
      signs: { è fresca: predicato, è blu: predicato }
    - id: 305
      type: trueFalse
      instruction: true-false
      prompt: 'Le ciliegie sono mature.

        «Mature» è un attributo.'
      look: [Mature]
      answer: Falso
      hint: remove
      clue: 'Tolgo «mature»: «Le ciliegie sono». È completa?'
      clueMarks: [sono]
      explanation: '«Mature» completa il verbo «sono»: è il nome del predicato.'
      signs: { sono mature: predicato }
    - id: 306
      type: tapWord
      instruction: tap-predicative
      prompt: La torre antica è alta.
      options: [La, torre, antica, è, alta]
      answer: alta
      hint: predicative
      wrongHints: { antica: with-noun, è: is-verb }
      clue: '«La torre è alta», «La torre antica è»: dove manca un pezzo?'
      clueMarks: [antica, alta]
      explanation: '«Alta» completa il verbo essere: è il nome del predicato. «Antica» è un attributo.'
      signs: { antica: aggettivo, è alta: predicato }
    - id: 307
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «allegra» è un attributo?
      look: [allegra]
      options: [La canzone di Ada è allegra., Ascolto una canzone allegra., La festa era allegra.]
      answer: Ascolto una canzone allegra.
      hint: remove-each
      wrongHints: { La canzone di Ada è allegra.: with-essere, La festa era allegra.: with-essere }
      clue: '«La festa era» è una frase completa? E «Ascolto una canzone»?'
      clueMarks: [allegra]
      explanation: "In «una canzone allegra» l'aggettivo accompagna il nome: è un attributo."
      signs: { canzone <allegra>: aggettivo }
    - id: 308
      type: trueFalse
      instruction: true-false
      prompt: 'Un ospite gentile è arrivato.

        «Gentile» è un attributo.'
      look: [Gentile]
      answer: Vero
      hint: remove
      clue: '«Un ospite è arrivato»: la frase è completa?'
      clueMarks: [ospite]
      explanation: '«Gentile» accompagna il nome «ospite»: è un attributo. Il predicato è «è arrivato».'
      signs: { gentile: aggettivo, è arrivato: predicato }
    - id: 309
      type: tapWord
      instruction: tap-attribute
      prompt: I lunghi viaggi sono faticosi.
      options: [I, lunghi, viaggi, sono, faticosi]
      answer: lunghi
      hint: remove-each
      wrongHints: { viaggi: is-noun, sono: is-verb, faticosi: with-essere }
      clue: '«I viaggi sono faticosi» ha senso? E «I lunghi viaggi sono»?'
      clueMarks: [lunghi, faticosi]
      explanation: '«Lunghi» accompagna «viaggi»: è un attributo. «Faticosi» è il nome del predicato.'
      signs: { lunghi: aggettivo, sono faticosi: predicato }
    - id: 310
      type: sort
      instruction: sort-sentences
      prompt: Attributo o nome del predicato? Guarda l'aggettivo.
      groups: [Attributo, Nel predicato]
      options: [La gita sarà bella., Ho un astuccio nuovo., Il cielo era sereno., Noi siamo pronti.]
      answer: [Ho un astuccio nuovo.]
      hint: remove
      clue: «Ho un astuccio» è una frase completa? E «Il cielo era»?
      clueMarks: [nuovo, sereno]
      explanation: '«Nuovo» accompagna un nome. «Sereno», «pronti» e «bella» completano il verbo essere.'
      signs: { nuovo: aggettivo, era sereno: predicato }
    - id: 311
      type: tapWord
      instruction: tap-predicative
      prompt: Le strade strette erano buie.
      options: [Le, strade, strette, erano, buie]
      answer: buie
      hint: predicative
      wrongHints: { strette: with-noun, erano: is-verb }
      clue: '«Le strade erano buie» ha senso? E «Le strade strette erano»?'
      clueMarks: [strette, buie]
      explanation: '«Buie» completa il verbo «erano»: è il nome del predicato. «Strette» è un attributo.'
      signs: { strette: aggettivo, erano buie: predicato }
    - id: 312
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «pesante» è il nome del predicato?
      look: [pesante]
      options: [Lo zaino pesante è in aula., Ali porta uno zaino pesante., Lo zaino di Ali è pesante.]
      answer: Lo zaino di Ali è pesante.
      hint: remove
      wrongHints: { Ali porta uno zaino pesante.: with-noun, Lo zaino pesante è in aula.: with-noun }
      clue: '«Lo zaino è in aula» è una frase completa? E «Lo zaino di Ali è»?'
      clueMarks: [pesante]
      explanation: "In «è pesante» l'aggettivo completa il verbo essere: è il nome del predicato."
      signs: { è pesante: predicato }
