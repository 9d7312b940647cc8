import { createExactPattern, createSearchPattern } from './phrases';

export const TOTAL_PATTERN = createSearchPattern(`total, totals, subtotal, subtotals, sum, *summe, gesamt,
  gesamtkosten, gesamtbetrag, gesamtpreis, gesamtbudget, gesamtergebnis, insgesamt,
  totaux, somme, totale, totales, totali, subtotale, somma, suma, soma, *totaal, totalt, *summa, delsum, totalsum,
  i alt, samtals, yhteensä, kokku, kopā, iš viso, razem, łącznie, ogółem, celkem, *součet, spolu, *összesen,
  *összeg, ukupno, skupaj, *toplam, toplamı, gjithsej, jumlah, kabuuan, jumla, tổng, cyfanswm, iomlán, guztira,
  итого, итог, всего, подытог, разом, всього, общо, укупно, вкупно, *σύνολο, סה"כ, סה״כ, סך הכל, المجموع, مجموع,
  الإجمالي, إجمالي, جمع, कुल, মোট, รวม, 合計, 小計, 総計, 總計, 合计, 小计, 总计, 합계, 소계, 총계`);

/** Words that accompany "total" in the label of a total row, but do not name an item. */
export const TOTAL_QUALIFIER_PATTERN =
  createExactPattern(`grand, sub, overall, running, final, project, section,
  room, renovation, remodel, cost*, budget*, estimat*, actual*, amount, price, spend, spent, paid, due, expenses,
  materials, labour, labor, all, for, of, the, so, far, to, date, with, without, before, after, plus, inc, incl*, ex,
  excl*, net, gross, vat, gst, tax*, total, kosten, netto, brutto, inkl, ohne, mwst, sous, général, ht,
  ttc, travaux, con, sin, iva, geral, generale, complessivo, btw, moms, mva, genel, ara, cộng, по, γενικό, eur, usd, gbp`);

export const SUMMARY_PATTERN =
  createExactPattern(`remaining, remaining budget, budget remaining, budget left, left,
  left to spend, left to pay, balance, balance due, outstanding, difference, variance, over/under, over/under budget,
  over budget, under budget, budget, spent, paid, paid so far, paid to date, restbudget, verbleibend, differenz,
  reste, reste à payer, écart, solde, diferencia, restante, saldo, verschil, остаток`);

export const ROOM_PATTERN =
  createExactPattern(`kitchen, bathroom, bath, bedroom, master *room, living room, dining room,
  lounge, laundry, basement, attic, loft, garage, garden, hall, hallway, exterior, interior, küche, bad, *zimmer, keller,
  flur, garten, cuisine, salle de bain*, salon, chambre, cocina, baño, cucina, bagno, cozinha, banheiro, keuken,
  *kamer, kök, badrum, kuchnia, łazienka, кухня, ванная`);

/** Text that stands where an amount is not known yet. */
export const PLACEHOLDER_PATTERN = createExactPattern(
  'tbd, tbc, tba, n/a, na, unknown, pending, free, included, offen',
);

const PAID_PHRASES = 'paid, paid in full, bezahlt, payé, pagado, pagato, pago, betaald';

export const PAID_PATTERN = createExactPattern(PAID_PHRASES);

export const YES_PATTERN =
  createExactPattern(`yes, y, x, true, ✓, ✔, ✅, ☑, ja, wahr, oui, vrai, sí, sim, tak, ano,
  kyllä, evet, да, ${PAID_PHRASES}`);

export const NO_PATTERN = createExactPattern(
  'no, n, false, ☐, nein, falsch, non, faux, não, nee, nej, nie, нет, unpaid, not paid',
);

export const STATUS_PATTERNS = {
  todo: createExactPattern(`to do, todo, to buy, open, not started, planned, pending, offen, geplant, à faire,
    pendiente, da fare, a fazer, pendente, te doen`),
  in_progress:
    createExactPattern(`in progress, started, ongoing, underway, doing, wip, ordered, in arbeit, läuft,
    bestellt, beauftragt, en cours, commandé, en curso, en proceso, in corso, em andamento, bezig, besteld, pågår`),
  done: createExactPattern(`done, complete, completed, finished, bought, purchased, installed, delivered, erledigt,
    fertig, gekauft, abgeschlossen, fait, terminé, acheté, hecho, terminado, comprado, fatto, completato, feito,
    concluído, klaar, klar, gotowe, готово, 完了, 完成`),
};

export const KIND_PATTERNS = {
  task: createExactPattern(`task, tasks, labour, labor, work, service, services, job, arbeit*, aufgabe, lohn, tâche,
    main d'œuvre, main d'oeuvre, mano de obra, tarea, manodopera, mão de obra, arbeid, robocizna, работа`),
  material: createExactPattern(
    'material*, matéri*, product, purchase, supplies, fourniture*, materiał*, материал*',
  ),
};
