title: L'attributo
order: 10
picture: artist-palette
rule: L'attributo è un aggettivo che accompagna un nome, nel soggetto o in un complemento. L'aggettivo che forma il predicato con il verbo essere è invece il nome del predicato.
example: In «il gatto nero dorme», «nero» è l'attributo del soggetto.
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
  with-essere: Il nome del predicato completa il verbo essere. Guarda dove sta ogni aggettivo.
  with-noun: L'attributo accompagna un nome. Guarda se un aggettivo completa il verbo essere.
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
      explanation: "L'aggettivo «rossa» accompagna il soggetto «la palla»: è un attributo."
    - id: 102
      type: tapWord
      instruction: tap-attribute
      prompt: Un piccolo riccio attraversa il sentiero.
      options: [Un, piccolo, riccio, attraversa, il, sentiero]
      answer: piccolo
      hint: find-adjective
      wrongHints: { riccio: is-noun, attraversa: is-verb, sentiero: is-noun }
      explanation: "L'aggettivo «piccolo» accompagna il soggetto «un riccio»: è un attributo."
    - id: 103
      type: trueFalse
      instruction: true-false
      prompt: "Il vento gelido soffia.\n«Gelido» è un attributo."
      answer: Vero
      hint: find-adjective
      explanation: '«Gelido» è un aggettivo e accompagna il soggetto «il vento»: è un attributo.'
    - id: 104
      type: tapWord
      instruction: tap-attribute
      prompt: Le foglie secche cadono dai rami.
      options: [Le, foglie, secche, cadono, dai, rami]
      answer: secche
      hint: find-adjective
      wrongHints: { foglie: is-noun, cadono: is-verb, rami: is-noun }
      explanation: "L'aggettivo «secche» accompagna il soggetto «le foglie»: è un attributo."
    - id: 105
      type: choice
      instruction: choose-word
      prompt: "Il pane caldo profuma.\nQual è l'attributo?"
      options: [pane, profuma, caldo]
      answer: caldo
      hint: find-adjective
      wrongHints: { pane: is-noun, profuma: is-verb }
      explanation: "L'aggettivo «caldo» accompagna il soggetto «il pane»: è un attributo."
    - id: 106
      type: trueFalse
      instruction: true-false
      prompt: "La rana verde salta.\n«Rana» è un attributo."
      answer: Falso
      hint: find-adjective
      explanation: "«Rana» è il nome che fa da soggetto. L'attributo è l'aggettivo «verde»."
    - id: 107
      type: tapWord
      instruction: tap-attribute
      prompt: La vecchia barca torna in porto.
      options: [La, vecchia, barca, torna, in, porto]
      answer: vecchia
      hint: find-adjective
      wrongHints: { barca: is-noun, torna: is-verb, porto: is-noun }
      explanation: '«Vecchia» sta prima del nome «barca» e lo descrive: è un attributo del soggetto.'
    - id: 108
      type: tapWord
      instruction: tap-attribute
      prompt: Mia cugina suona il flauto.
      options: [Mia, cugina, suona, il, flauto]
      answer: Mia
      hint: find-adjective
      wrongHints: { cugina: is-noun, suona: is-verb, flauto: is-noun }
      explanation: "Anche l'aggettivo possessivo «mia» è un attributo: accompagna il soggetto «cugina»."
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: "Una forte pioggia bagna i campi.\n«Forte» è un attributo."
      answer: Vero
      hint: find-adjective
      explanation: '«Forte» è un aggettivo e accompagna il soggetto «una pioggia»: è un attributo.'
    - id: 110
      type: choice
      instruction: choose-word
      prompt: "I cuccioli affamati abbaiano.\nQual è l'attributo?"
      options: [abbaiano, affamati, cuccioli]
      answer: affamati
      hint: find-adjective
      wrongHints: { cuccioli: is-noun, abbaiano: is-verb }
      explanation: "L'aggettivo «affamati» accompagna il soggetto «i cuccioli»: è un attributo."
    - id: 111
      type: trueFalse
      instruction: true-false
      prompt: "La luna piena splende.\n«Splende» è un attributo."
      answer: Falso
      hint: find-adjective
      explanation: "«Splende» è il predicato. L'attributo è l'aggettivo «piena», che accompagna «luna»."
    - id: 112
      type: tapWord
      instruction: tap-attribute
      prompt: Nel cielo brilla una stella luminosa.
      options: [Nel, cielo, brilla, una, stella, luminosa]
      answer: luminosa
      hint: find-adjective
      wrongHints: { cielo: is-noun, brilla: is-verb, stella: is-noun }
      explanation: Il soggetto «una stella» è dopo il verbo. L'aggettivo «luminosa» è il suo attributo.
  2:
    - id: 201
      type: tapWord
      instruction: tap-attribute
      prompt: Fatima indossa una sciarpa gialla.
      options: [Fatima, indossa, una, sciarpa, gialla]
      answer: gialla
      hint: find-adjective
      wrongHints: { indossa: is-verb, sciarpa: is-noun }
      explanation: "«Gialla» accompagna «una sciarpa»: è l'attributo del complemento oggetto."
    - id: 202
      type: choice
      instruction: choose-answer
      prompt: "Leo legge un libro buffo.\n«Buffo» è attributo…"
      options: [del soggetto, del complemento oggetto]
      answer: del complemento oggetto
      hint: which-noun
      wrongHints: { del soggetto: subject-check }
      explanation: '«Buffo» accompagna «un libro», che è il complemento oggetto.'
    - id: 203
      type: tapWord
      instruction: tap-attribute
      prompt: I delfini nuotano nel mare calmo.
      options: [I, delfini, nuotano, nel, mare, calmo]
      answer: calmo
      hint: find-adjective
      wrongHints: { delfini: is-noun, nuotano: is-verb, mare: is-noun }
      explanation: "«Calmo» accompagna «nel mare»: è l'attributo del complemento di luogo."
    - id: 204
      type: sort
      instruction: sort-sentences
      prompt: L'attributo è nel soggetto o in un complemento?
      groups: [Soggetto, Complemento]
      options: [Il treno lento arriva., Ada beve latte caldo., Il cane nero abbaia., Ugo ha guanti nuovi.]
      answer: [Il cane nero abbaia., Il treno lento arriva.]
      hint: which-noun
      explanation: '«Nero» e «lento» accompagnano il soggetto. «Caldo» e «nuovi» il complemento oggetto.'
    - id: 205
      type: tapWord
      instruction: tap-attribute
      prompt: La zia racconta una lunga fiaba.
      options: [La, zia, racconta, una, lunga, fiaba]
      answer: lunga
      hint: find-adjective
      wrongHints: { zia: is-noun, racconta: is-verb, fiaba: is-noun }
      explanation: "«Lunga» accompagna «una fiaba»: è l'attributo del complemento oggetto."
    - id: 206
      type: trueFalse
      instruction: true-false
      prompt: "Dormo in un letto comodo.\n«Comodo» è attributo del soggetto."
      answer: Falso
      hint: which-noun
      explanation: "«Comodo» accompagna «in un letto»: è l'attributo del complemento di luogo."
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: "Ada gioca con un nuovo amico.\n«Nuovo» è attributo…"
      options: [di un complemento, del soggetto]
      answer: di un complemento
      hint: which-noun
      wrongHints: { del soggetto: subject-check }
      explanation: '«Nuovo» accompagna «con un amico», che è il complemento di compagnia.'
    - id: 208
      type: tapWord
      instruction: tap-attribute
      prompt: Il pittore dipinge con un pennello sottile.
      options: [Il, pittore, dipinge, con, un, pennello, sottile]
      answer: sottile
      hint: find-adjective
      wrongHints: { pittore: is-noun, dipinge: is-verb, pennello: is-noun }
      explanation: "«Sottile» accompagna «con un pennello»: è l'attributo del complemento di mezzo."
    - id: 209
      type: trueFalse
      instruction: true-false
      prompt: "Ivo sbuccia una pera matura.\n«Matura» accompagna il complemento oggetto."
      answer: Vero
      hint: which-noun
      explanation: Ivo sbuccia che cosa? «Una pera» è il complemento oggetto e «matura» è il suo attributo.
    - id: 210
      type: choice
      instruction: choose-answer
      prompt: "Il ghiro vive in un tronco cavo.\n«Cavo» è attributo…"
      options: [del complemento di tempo, del complemento di luogo, del soggetto]
      answer: del complemento di luogo
      hint: which-noun
      wrongHints: { del soggetto: subject-check }
      explanation: '«Cavo» accompagna «in un tronco», che dice dove vive il ghiro.'
    - id: 211
      type: tapWord
      instruction: tap-attribute
      prompt: Diego scrive una cartolina ai suoi nonni.
      options: [Diego, scrive, una, cartolina, ai, suoi, nonni]
      answer: suoi
      hint: find-adjective
      wrongHints: { scrive: is-verb, cartolina: is-noun, nonni: is-noun }
      explanation: "L'aggettivo «suoi» accompagna «ai nonni»: è l'attributo del complemento di termine."
    - id: 212
      type: sort
      instruction: sort-sentences
      prompt: L'attributo accompagna il soggetto o un complemento?
      groups: [Soggetto, Complemento]
      options: [Vivo in una via larga., Lia ha un gatto rosso., Compro pane fresco., Passa un lungo corteo.]
      answer: [Passa un lungo corteo.]
      hint: which-noun
      explanation: '«Lungo» accompagna il soggetto «un corteo». Gli altri aggettivi sono in un complemento.'
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      prompt: "La minestra è calda.\nChe cos'è «calda»?"
      options: [Il nome del predicato, Un attributo]
      answer: Il nome del predicato
      hint: remove
      wrongHints: { Un attributo: with-noun }
      explanation: '«Calda» completa il verbo essere: è il nome del predicato.'
    - id: 302
      type: choice
      instruction: choose-answer
      prompt: "La giacca blu è nell'armadio.\nChe cos'è «blu»?"
      options: [Il nome del predicato, Un attributo]
      answer: Un attributo
      hint: remove
      wrongHints: { Il nome del predicato: with-essere }
      explanation: '«Blu» accompagna il nome «giacca»: è un attributo. Qui «è» vuol dire si trova.'
    - id: 303
      type: tapWord
      instruction: tap-attribute
      prompt: Il maglione verde è morbido.
      options: [Il, maglione, verde, è, morbido]
      answer: verde
      hint: remove
      wrongHints: { maglione: is-noun, è: is-verb, morbido: with-essere }
      explanation: '«Verde» accompagna «maglione»: è un attributo. «Morbido» è il nome del predicato.'
    - id: 304
      type: sort
      instruction: sort-sentences
      prompt: L'aggettivo è attributo o nome del predicato?
      groups: [Attributo, Nel predicato]
      options: [Bevo acqua fresca., L'acqua è fresca., Il mare è blu., Il mare blu luccica.]
      answer: [Il mare blu luccica., Bevo acqua fresca.]
      hint: remove
      explanation: Dopo «è», «blu» e «fresca» sono nomi del predicato. Accanto al nome sono attributi.
    - id: 305
      type: trueFalse
      instruction: true-false
      prompt: "Le ciliegie sono mature.\n«Mature» è un attributo."
      answer: Falso
      hint: remove
      explanation: '«Mature» completa il verbo «sono»: è il nome del predicato.'
    - id: 306
      type: tapWord
      instruction: tap-predicative
      prompt: La torre antica è alta.
      options: [La, torre, antica, è, alta]
      answer: alta
      hint: remove
      wrongHints: { antica: with-noun, è: is-verb }
      explanation: '«Alta» completa il verbo essere: è il nome del predicato. «Antica» è un attributo.'
    - id: 307
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «allegra» è un attributo?
      options: [La canzone di Ada è allegra., Ascolto una canzone allegra., La festa era allegra.]
      answer: Ascolto una canzone allegra.
      hint: remove
      wrongHints: { La canzone di Ada è allegra.: with-essere, La festa era allegra.: with-essere }
      explanation: "In «una canzone allegra» l'aggettivo accompagna il nome: è un attributo."
    - id: 308
      type: trueFalse
      instruction: true-false
      prompt: "Un ospite gentile è arrivato.\n«Gentile» è un attributo."
      answer: Vero
      hint: remove
      explanation: '«Gentile» accompagna il nome «ospite»: è un attributo. Il predicato è «è arrivato».'
    - id: 309
      type: tapWord
      instruction: tap-attribute
      prompt: I lunghi viaggi sono faticosi.
      options: [I, lunghi, viaggi, sono, faticosi]
      answer: lunghi
      hint: remove
      wrongHints: { viaggi: is-noun, sono: is-verb, faticosi: with-essere }
      explanation: '«Lunghi» accompagna «viaggi»: è un attributo. «Faticosi» è il nome del predicato.'
    - id: 310
      type: sort
      instruction: sort-sentences
      prompt: Attributo o nome del predicato? Guarda l'aggettivo.
      groups: [Attributo, Nel predicato]
      options: [La gita sarà bella., Ho un astuccio nuovo., Il cielo era sereno., Noi siamo pronti.]
      answer: [Ho un astuccio nuovo.]
      hint: remove
      explanation: '«Nuovo» accompagna un nome. «Sereno», «pronti» e «bella» completano il verbo essere.'
    - id: 311
      type: tapWord
      instruction: tap-predicative
      prompt: Le strade strette erano buie.
      options: [Le, strade, strette, erano, buie]
      answer: buie
      hint: remove
      wrongHints: { strette: with-noun, erano: is-verb }
      explanation: '«Buie» completa il verbo «erano»: è il nome del predicato. «Strette» è un attributo.'
    - id: 312
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «pesante» è il nome del predicato?
      options: [Lo zaino pesante è in aula., Ali porta uno zaino pesante., Lo zaino di Ali è pesante.]
      answer: Lo zaino di Ali è pesante.
      hint: remove
      wrongHints: { Ali porta uno zaino pesante.: with-noun, Lo zaino pesante è in aula.: with-noun }
      explanation: "In «è pesante» l'aggettivo completa il verbo essere: è il nome del predicato."
