title: I gradi dell'aggettivo
order: 4
picture: giraffe
rule: 'Il comparativo fa un confronto: più alto di, meno alto di, alto come. Il superlativo relativo confronta con un gruppo: il più alto di tutti. Il superlativo assoluto non fa confronti: altissimo.'
example: La giraffa è più alta della zebra. È altissima!
instructions:
  build-superlative: Forma il superlativo assoluto con le sillabe.
hints:
  look-around: Trova l'aggettivo. Guarda come finisce e quali parole ha prima e dopo.
  more: Il comparativo di maggioranza ha «più» e confronta solo due termini. È così qui?
  less: Il comparativo di minoranza ha «meno» e confronta solo due termini. È così qui?
  equal: Il comparativo di uguaglianza ha «come» o «quanto». Guarda se qui ci sono.
  relative: Il superlativo relativo confronta con un gruppo. Guarda se qui c'è un gruppo.
  absolute: Il superlativo assoluto non fa confronti. Guarda se qui c'è un confronto.
  plain-form: Ridillo con parole semplici. Usa «più» o «molto» e l'aggettivo di partenza.
  other-adjective: Questa forma ha un altro significato. Pensa all'aggettivo da cui parte.
  other-degree: Questo è un altro grado. Rileggi quale cerchi e guarda le parole del confronto.
  compares: Questa forma fa un confronto. Guarda se lo fa anche la parola tra virgolette.
  add-ending: Comincia dall'inizio dell'aggettivo. Poi aggiungi «-issimo» o «-issima».
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-answer
      prompt: "Il treno è più veloce della bici.\nChe comparativo è?"
      options: [Di maggioranza, Di uguaglianza, Di minoranza]
      answer: Di maggioranza
      hint: look-around
      wrongHints: { Di minoranza: less, Di uguaglianza: equal }
      explanation: '«Più veloce» dice che il treno supera la bici: è un comparativo di maggioranza.'
    - id: 102
      type: sort
      instruction: sort-cards
      prompt: Comparativo di maggioranza o di minoranza?
      groups: [Maggioranza, Minoranza]
      options: [meno caro di, più caldo di, più lungo di, meno dolce di]
      answer: [più lungo di, più caldo di]
      hint: look-around
      explanation: Con «più» il comparativo è di maggioranza. Con «meno» è di minoranza.
    - id: 103
      type: choice
      instruction: choose-answer
      prompt: "La collina è meno alta del monte.\nChe comparativo è?"
      options: [Di uguaglianza, Di minoranza, Di maggioranza]
      answer: Di minoranza
      hint: look-around
      wrongHints: { Di maggioranza: more, Di uguaglianza: equal }
      explanation: '«Meno alta» dice che la collina è più bassa del monte: è un comparativo di minoranza.'
    - id: 104
      type: choice
      instruction: choose-answer
      prompt: "Il cuscino è morbido come la lana.\nChe comparativo è?"
      options: [Di uguaglianza, Di maggioranza, Di minoranza]
      answer: Di uguaglianza
      hint: look-around
      wrongHints: { Di maggioranza: more, Di minoranza: less }
      explanation: '«Morbido come» mette alla pari cuscino e lana: è un comparativo di uguaglianza.'
    - id: 105
      type: gapDrag
      instruction: gap-word
      prompt: 'Maggioranza: il lago è ___ profondo del fiume.'
      options: [più, meno]
      answer: più
      hint: look-around
      wrongHints: { meno: other-degree }
      explanation: '«Più profondo» dice che il lago supera il fiume: è un comparativo di maggioranza.'
    - id: 106
      type: sort
      instruction: sort-cards
      prompt: Comparativo di uguaglianza o di maggioranza?
      groups: [Uguaglianza, Maggioranza]
      options: [più freddo del marmo, più duro del legno, più scuro del caffè, bianco come il latte]
      answer: [bianco come il latte]
      hint: look-around
      explanation: '«Bianco come il latte» mette alla pari. Le carte con «più» sono di maggioranza.'
    - id: 107
      type: choice
      instruction: choose-sentence
      prompt: Dove c'è un comparativo di minoranza?
      options:
        [Il miele è dolce come lo zucchero., Il tè è meno caldo del brodo., Il sole è più grande della luna.]
      answer: Il tè è meno caldo del brodo.
      hint: look-around
      wrongHints:
        { Il sole è più grande della luna.: other-degree, Il miele è dolce come lo zucchero.: other-degree }
      explanation: '«Meno caldo del brodo» ha la parola «meno»: è un comparativo di minoranza.'
    - id: 108
      type: gapDrag
      instruction: gap-word
      prompt: "Uguaglianza:\nUgo è ___ Mei."
      options: [meno allegro di, allegro come, più allegro di]
      answer: allegro come
      hint: look-around
      wrongHints: { più allegro di: other-degree, meno allegro di: other-degree }
      explanation: '«Allegro come» mette alla pari Ugo e Mei: è un comparativo di uguaglianza.'
    - id: 109
      type: choice
      instruction: choose-answer
      prompt: "Il nuoto è divertente quanto il calcio.\nChe comparativo è?"
      options: [Di minoranza, Di maggioranza, Di uguaglianza]
      answer: Di uguaglianza
      hint: look-around
      wrongHints: { Di maggioranza: more, Di minoranza: less }
      explanation: '«Divertente quanto» mette alla pari nuoto e calcio: è un comparativo di uguaglianza.'
    - id: 110
      type: sort
      instruction: sort-cards
      prompt: Comparativo di minoranza o di uguaglianza?
      groups: [Minoranza, Uguaglianza]
      options: [meno aspro del limone, utile quanto un libro, verde come l'erba, meno stanco di te]
      answer: [meno stanco di te, meno aspro del limone]
      hint: look-around
      explanation: '«Meno» forma il comparativo di minoranza. «Come» e «quanto» quello di uguaglianza.'
    - id: 111
      type: gapDrag
      instruction: gap-word
      prompt: 'Minoranza: la via è ___ larga della piazza.'
      options: [più, meno]
      answer: meno
      hint: look-around
      wrongHints: { più: other-degree }
      explanation: '«Meno larga» dice che la via è più stretta della piazza: è un comparativo di minoranza.'
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: "La formica è più piccola dell'ape.\nChe comparativo è?"
      options: [Di minoranza, Di maggioranza, Di uguaglianza]
      answer: Di maggioranza
      hint: look-around
      wrongHints: { Di minoranza: less, Di uguaglianza: equal }
      explanation: 'Conta la parola «più», non il significato di «piccola»: è un comparativo di maggioranza.'
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: "L'acqua del lago è freddissima.\nChe superlativo è?"
      options: [Assoluto, Relativo]
      answer: Assoluto
      hint: look-around
      wrongHints: { Relativo: relative }
      explanation: '«Freddissima» non fa confronti con un gruppo: è un superlativo assoluto.'
    - id: 202
      type: sort
      instruction: sort-cards
      prompt: Superlativo assoluto o relativo?
      groups: [Assoluto, Relativo]
      options: [molto lungo, la più lunga di tutte, il più lento di tutti, lentissimo]
      answer: [lentissimo, molto lungo]
      hint: look-around
      explanation: '«Lentissimo» e «molto lungo» non fanno confronti. Le altre carte confrontano con tutti.'
    - id: 203
      type: choice
      instruction: choose-answer
      prompt: "Questa è la torre più antica della città.\nChe superlativo è?"
      options: [Relativo, Assoluto]
      answer: Relativo
      hint: look-around
      wrongHints: { Assoluto: absolute }
      explanation: 'La torre è confrontata con tutte le torri della città: è un superlativo relativo.'
    - id: 204
      type: syllable
      instruction: build-superlative
      prompt: Un grattacielo molto alto è…
      options: [tis, al, mo, si]
      answer: [al, tis, si, mo]
      hint: add-ending
      explanation: '«Altissimo» vuol dire molto alto: è il superlativo assoluto di «alto».'
    - id: 205
      type: choice
      instruction: choose-answer
      prompt: "Il film è molto divertente.\nQual è il grado?"
      options: [Superlativo relativo, Superlativo assoluto, Comparativo di maggioranza]
      answer: Superlativo assoluto
      hint: look-around
      wrongHints: { Superlativo relativo: relative, Comparativo di maggioranza: more }
      explanation: '«Molto divertente» vale come «divertentissimo»: è un superlativo assoluto.'
    - id: 206
      type: sort
      instruction: sort-cards
      prompt: Comparativo o superlativo relativo?
      groups: [Comparativo, Superlativo]
      options: [il più calmo di tutti, il meno caro di tutti, la più dolce di tutte, più calmo di Luca]
      answer: [più calmo di Luca]
      hint: look-around
      explanation: '«Più calmo di Luca» confronta due persone. Le altre carte confrontano con un gruppo.'
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: "Lia è la più giovane del coro.\nQual è il grado?"
      options: [Comparativo di maggioranza, Superlativo assoluto, Superlativo relativo]
      answer: Superlativo relativo
      hint: look-around
      wrongHints: { Superlativo assoluto: absolute, Comparativo di maggioranza: more }
      explanation: '«La più giovane» confronta Lia con tutto il coro: è un superlativo relativo.'
    - id: 208
      type: syllable
      instruction: build-superlative
      prompt: Una festa molto bella è…
      options: [bel, lis, ma, si]
      answer: [bel, lis, si, ma]
      hint: add-ending
      explanation: '«Bellissima» vuol dire molto bella: è il superlativo assoluto di «bella».'
    - id: 209
      type: choice
      instruction: choose-sentence
      prompt: Dove c'è un superlativo relativo?
      options: [Questo gioco è più nuovo del mio., Questo gioco è nuovissimo., È il gioco più nuovo di tutti.]
      answer: È il gioco più nuovo di tutti.
      hint: look-around
      wrongHints: { Questo gioco è più nuovo del mio.: other-degree, Questo gioco è nuovissimo.: absolute }
      explanation: '«Il gioco più nuovo di tutti» confronta un gioco con un gruppo: è un superlativo relativo.'
    - id: 210
      type: sort
      instruction: sort-cards
      prompt: Che tipo di superlativo è?
      groups: [Assoluto, Relativo]
      options: [strapieno, stanchissimi, il più buffo dei tre, molto gentile]
      answer: [stanchissimi, molto gentile, strapieno]
      hint: look-around
      explanation: Solo «il più buffo dei tre» confronta con un gruppo. Gli altri sono superlativi assoluti.
    - id: 211
      type: choice
      instruction: choose-answer
      prompt: "Luglio è più caldo di aprile.\nQual è il grado?"
      options: [Superlativo assoluto, Comparativo di maggioranza, Superlativo relativo]
      answer: Comparativo di maggioranza
      hint: look-around
      wrongHints: { Superlativo assoluto: absolute, Superlativo relativo: relative }
      explanation: '«Più caldo di» confronta solo due mesi: è un comparativo di maggioranza.'
    - id: 212
      type: choice
      instruction: choose-answer
      prompt: "È il sentiero meno ripido di tutti.\nQual è il grado?"
      options: [Superlativo assoluto, Superlativo relativo, Comparativo di minoranza]
      answer: Superlativo relativo
      hint: look-around
      wrongHints: { Superlativo assoluto: absolute, Comparativo di minoranza: less }
      explanation: 'Il sentiero è confrontato con tutti gli altri: «il meno ripido» è un superlativo relativo.'
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      prompt: "Questa torta è ottima.\nChe cosa vuol dire «ottima»?"
      options: [più buona, buonissima, grandissima]
      answer: buonissima
      hint: plain-form
      wrongHints: { più buona: compares, grandissima: other-adjective }
      explanation: '«Ottima» vuol dire buonissima: è un superlativo assoluto di «buona».'
    - id: 302
      type: sort
      instruction: sort-words
      prompt: Comparativo o superlativo assoluto?
      groups: [Comparativo, Superlativo]
      options: [ottimo, pessimo, peggiore, migliore]
      answer: [migliore, peggiore]
      hint: plain-form
      explanation: '«Migliore» e «peggiore» fanno un confronto. «Ottimo» e «pessimo» sono superlativi.'
    - id: 303
      type: gapDrag
      instruction: gap-word
      prompt: Il pane fresco è ___ di quello secco.
      options: [ottimo, migliore]
      answer: migliore
      hint: plain-form
      wrongHints: { ottimo: absolute }
      explanation: Si confrontano due tipi di pane. Serve il comparativo «migliore», cioè più buono.
    - id: 304
      type: choice
      instruction: choose-word
      prompt: Quale parola vuol dire «cattivissimo»?
      options: [peggiore, pessimo, minimo]
      answer: pessimo
      hint: plain-form
      wrongHints: { peggiore: compares, minimo: other-adjective }
      explanation: '«Pessimo» vuol dire cattivissimo: è un superlativo assoluto di «cattivo».'
    - id: 305
      type: choice
      instruction: choose-word
      prompt: '«Maggiore» è il comparativo di quale aggettivo?'
      options: [buono, grande, piccolo, cattivo]
      answer: grande
      hint: plain-form
      explanation: '«Maggiore» vuol dire più grande: è un comparativo di «grande».'
    - id: 306
      type: gapDrag
      instruction: gap-word
      prompt: Il numero tre è ___ del numero otto.
      options: [minimo, maggiore, minore]
      answer: minore
      hint: plain-form
      wrongHints: { minimo: absolute, maggiore: other-adjective }
      explanation: Tre è più piccolo di otto. Il comparativo «minore» vuol dire più piccolo.
    - id: 307
      type: sort
      instruction: sort-words
      prompt: Viene da «grande» o da «piccolo»?
      groups: [Da grande, Da piccolo]
      options: [massimo, maggiore, minimo, minore]
      answer: [maggiore, massimo]
      hint: plain-form
      explanation: '«Maggiore» e «massimo» sono gradi di «grande». «Minore» e «minimo» di «piccolo».'
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: "È la migliore pizza del paese.\nQual è il grado?"
      options: [Superlativo assoluto, Superlativo relativo, Comparativo di maggioranza]
      answer: Superlativo relativo
      hint: plain-form
      wrongHints: { Superlativo assoluto: absolute, Comparativo di maggioranza: more }
      explanation: '«La migliore» vuol dire la più buona tra tutte le pizze: è un superlativo relativo.'
    - id: 309
      type: gapDrag
      instruction: gap-word
      prompt: 'Oggi il tempo è ___ di ieri: grandina!'
      options: [minore, pessimo, peggiore]
      answer: peggiore
      hint: plain-form
      wrongHints: { pessimo: absolute, minore: other-adjective }
      explanation: Si confronta il tempo di oggi con quello di ieri. Serve il comparativo «peggiore».
    - id: 310
      type: choice
      instruction: choose-answer
      prompt: "Tra i due gemelli la differenza è minima.\nChe cosa vuol dire «minima»?"
      options: [grandissima, piccolissima, più piccola]
      answer: piccolissima
      hint: plain-form
      wrongHints: { più piccola: compares, grandissima: other-adjective }
      explanation: '«Minima» vuol dire piccolissima: è un superlativo assoluto di «piccola».'
    - id: 311
      type: sort
      instruction: sort-cards
      prompt: Il grado è comparativo o superlativo?
      groups: [Comparativo, Superlativo]
      options: [un pessimo odore, migliore del mio, un'ottima idea, la massima cura]
      answer: [migliore del mio]
      hint: plain-form
      explanation: Solo «migliore» è un comparativo. «Ottima», «massima» e «pessimo» sono superlativi.
    - id: 312
      type: choice
      instruction: choose-word
      prompt: Quale parola vuol dire «più buono»?
      options: [ottimo, migliore, maggiore]
      answer: migliore
      hint: plain-form
      wrongHints: { ottimo: absolute, maggiore: other-adjective }
      explanation: '«Migliore» vuol dire più buono: è un comparativo di «buono».'
