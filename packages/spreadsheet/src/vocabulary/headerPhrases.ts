import { createExactPattern, createSearchPattern } from './phrases';

export const HEADER_PATTERNS = {
  title:
    createSearchPattern(`item, items, title, task, tasks, what, job, product, expense, expenses, activity,
    artikel, bezeichnung, posten, position, leistung, aufgabe, was, article, articles, désignation, libellé,
    poste, tâche, travaux, concepto, partida, artículo, tarea, voce, articolo, artigo, onderdeel, post, vare,
    pozycja, položka, tuote, kalem, наименование, позиция, είδος, 項目, 品名, 名称, 항목`),
  description: createSearchPattern(`description, name, work, works, material, materials, beschreibung, gewerk,
    descripción, descrizione, descrição, omschrijving, beskrivning, beskrivelse, kuvaus, nazwa, opis, název,
    popis, megnevezés, açıklama, описание, название, περιγραφή, 内容, 项目`),
  project: createSearchPattern(`project, room, projekt, raum, zimmer, projet, pièce, proyecto, estancia,
    habitación, progetto, stanza, projeto, cômodo, ambiente, ruimte, kamer, rum, rom, huone, pomieszczenie,
    místnost, комната, помещение, 部屋, 房间`),
  section: createSearchPattern(`area, section, category, location, zone, phase, bereich, kategorie, catégorie,
    lot, categoría, zona, kategori, kategoria, раздел, категория`),
  home: createExactPattern('home, house, property'),
  kind: createExactPattern('type, kind, item type, cost type, art, typ, tipo, soort, rodzaj, тип'),
  status:
    createSearchPattern(`status, done, complete, completed, bought, purchased, progress, erledigt, statut,
    état, klar, klart, estado, stato, stav, tila, durum, статус, 状態, 状态`),
  quantity:
    createSearchPattern(`qty, quantity, quantities, count, units, how many, hours, menge, anzahl, stück,
    stk, quantité, qté, cantidad, cant, quantità, qtà, quantidade, qtd, qtde, aantal, antal, antall, määrä, ilość,
    množství, mennyiség, miktar, adet, количество, кол-во, ποσότητα, 数量, 수량`),
  unit: createSearchPattern(`unit, uom, einheit, unité, unidad, ud, unità, u.m., unidade, eenheid, enhet, enhed,
    yksikkö, jednostka, j.m., birim, ед, μονάδα, 単位, 单位, 단위`),
  perUnit: createSearchPattern(`per, unit, each, ea, m2, sqm, sq ft, sqft, hour, pro, je, unitaire, unitario,
    unidad, jedn*, birim, за`),
  unitPrice:
    createSearchPattern(`rate, each, unitprice, unitcost, einzelpreis, stückpreis, einheitspreis, ep, pu,
    p.u., stukprijs, eenheidsprijs, à-pris, styckpris, enhetspris, stykpris, yksikköhinta, egységár, 単価, 单价, 단가`),
  budget:
    createSearchPattern(`*budget*, estimat*, est, planned, plan, projected, expected, allowance, *schätzung,
    geschätzt*, geplant*, plankosten, soll, *voranschlag, kv,
    prévu, prévision*, estimé, presupuest*, previsto, preventivo, orçamento,
    orçado, begroot, begroting, raming, budsjett, budjetti, budżet, planowan*, rozpočet, bütçe, бюджет, смета, план,
    προϋπολογισμός, 予算, 見積, 预算, 예산`),
  actual: createSearchPattern(`actual*, agreed, final, spent, spend, invoiced, contract, real, ist, istkosten,
    tatsächlich*, rechnung, abrechnung, rechnungsbetrag,
    réel, réalisé, dépensé, facturé, gastado, gasto, realizado, effettiv*,
    consuntivo, speso, werkelijk*, utfall, faktisk*, toteutunut, rzeczywist*, skutečn*, gerçek*, факт*, 実績, 实际, 실제`),
  price: createSearchPattern(
    'price, *preis, prix, precio, prezzo, preço, prijs, pris, hinta, cena, ár, fiyat, цена, τιμή',
  ),
  cost: createSearchPattern(`cost, costs, amount, value, quote, quoted, bid, *kosten, *betrag, angebot, coût, montant,
    devis, coste, costo, importe, importo, custo, valor, bedrag, offerte, kostnad, belopp, beløp, beløb, kustannus,
    koszt, kwota, částka, tutar, maliyet, стоимость, κόστος, ποσό, 金額, 金额, 費用, 费用, 금액, 비용`),
  total:
    createSearchPattern(`total*, subtotal, extended, sum, gesamt*, summe, gp, totaal, summa, yhteensä, wartość,
    razem, celkem, összesen, toplam, сумма, итого, σύνολο, 合計, 合计, 总价, 합계`),
  costComponent: createSearchPattern(
    'labour, labor, material*, parts, equipment, plant, lohn*, arbeit*, main d’œuvre, fourniture*, mano de obra',
  ),
  instalment:
    createSearchPattern(`deposit, advance, first, second, third, interim, final, balance, 1, 2, 3, 4, 5,
    1st, 2nd, 3rd, 4th, 5th, anzahlung, abschlag*, schlusszahlung, acompte, acconto, anticipo`),
  paidBalance: createExactPattern('balance paid'),
  details: createExactPattern('details'),
  withTax: createSearchPattern(
    'inc, incl, including, gross, brutto, inkl, ttc, con iva, with vat, with tax, with gst',
  ),
  revised: createSearchPattern('revised, updated, adjusted'),
  subtotal: createSearchPattern('subtotal, sub total, zwischensumme, sous total'),
  paid: createSearchPattern(`paid, payment, payments, deposit, advance, bezahlt, gezahlt, anzahlung,
    abschlag*, schlusszahlung, zahl*datum, payé, réglé, anticipo,
    acompte, paiement, pagado, pago, pagamento, pagato, acconto, betaald, betalt, maksettu, zapłacon*, zaplaceno,
    ödenen, оплачено, оплаты, 支払, 已付`),
  date: createSearchPattern(`date, on, when, *datum, am, le, fecha, data, dato, päivä*, tarih*, дата, ημερομηνία,
    日付, 日期, 払日, 날짜`),
  due: createSearchPattern(`due, duedate, deadline, finish, end, fällig*, termin, frist, échéance, vencimiento,
    límite, scadenza, prazo, срок, 期限, 期日`),
  schedule: createSearchPattern(
    'start*, begin*, install*, deliver*, target, liefer*, début, livraison, inicio, inizio',
  ),
  prospective: createSearchPattern('quote, quoted, bid, forecast, schedul*, angebot, devis, offerte'),
  supplier:
    createSearchPattern(`supplier, vendor, contractor, subcontractor, store, shop, retailer, company, payee,
    paid to, source, who, lieferant, firma, händler, handwerker, unternehmer,
    anbieter, fournisseur, artisan, entreprise, magasin,
    proveedor, tienda, fornitore, fornecedor, loja, leverancier, winkel, leverantör, leverandør, toimittaja,
    dostawca, wykonawca, sklep, dodavatel, поставщик, магазин, 業者, 供应商`),
  notes: createSearchPattern(`note, notes, comment*, remarks, details, memo, notiz*, bemerkung*, anmerkung*,
    kommentar*, remarque*, nota, notas, observa*, obs, opmerking*, uwagi, poznámka, примечани*, 備考, 备注, 비고`),
  reminder: createExactPattern('reminder'),
  checklist: createExactPattern('checklist'),
  derived:
    createSearchPattern(`balance, variance, difference, diff, remaining, outstanding, owed, unpaid, left,
    over/under, under/over, over budget, to pay, amount due, cost to complete,
    differenz, abweichung, offen, rest, restbetrag, écart,
    reste, solde, diferencia, saldo, pendiente, differenza, diferença, verschil, różnica, остаток, разница, 差額, 差额`),
  ancillary:
    createExactPattern(`no, nr, id, pos, ref, sku, code, item no, item number, item code, product code,
    cost code, vat, vat rate, vat amount, tax, tax rate, tax amount, payment method, payment terms, paid by`),
};

export type HeaderConcept = keyof typeof HEADER_PATTERNS;
