// Words by which a payee says what it is, in English, Spanish, French, German, Italian,
// Portuguese, Dutch and some Nordic and Slavic languages. A final "*" allows any ending.

export const TRADES = {
  groceries: `grocer*, supermarket, supermarkets, supermkt, hypermarket, minimarket, mini market, minimart, mini mart, food market, foodmarket, food store, food stores, foodstore, food mart,
    food centre, food center, food wine, farmers market, farm shop, fresh market, convenience, greengrocer*, butcher*, fishmonger*, meats, fruit veg, produce, liquor, liquors, off licence, wine spirits, wines, bottle shop,
    health food, health foods, wholefoods, cash carry, supermercad*, supermercat*, hipermercado, abarrotes, alimentacion, fruteria, carniceria, pescaderia, panaderia, supermarche, epicerie, boucherie, boulangerie, fromagerie,
    supermarkt, lebensmittel, getranke*, biomarkt, metzgerei, fleischerei, backerei, baeckerei, alimentari, macelleria, panificio, padaria, mercearia, bakkerij, slagerij, potraviny, spozywczy, piekarnia`,
  dining: `restaurant*, restaurante, ristorante, restauracja, restaurace, restaurang, ravintola, resto, pizza, pizzas, pizzeria, burger, burgers, grill, grille, diner, bistro, bistrot, brasserie, trattoria, osteria, taverna, tavern, taberna,
    taqueria, taco, tacos, burrito, burritos, cantina, sushi, ramen, noodle, noodles, pho, wok, dim sum, dumpling, dumplings, teriyaki, izakaya, kebab, kebabs, kebap, doner, shawarma, falafel, gyros, curry, tandoori, balti, biryani, masala, dosa,
    bbq, barbecue, steakhouse, steak house, smokehouse, seafood, fried chicken, peri peri, fish chips, fish bar, chippy, chip shop, takeaway, take away, takeout, fast food, food truck, street food, food court, eatery, cuisine, dining, buffet, canteen,
    refectory, catering, caterers, sandwich*, bagel, bagels, deli, creperie, crepes, waffle, waffles, pancake*, donut, donuts, doughnut*, ice cream, gelato, gelateria, heladeria, desserts, frozen yogurt, smoothie, juice bar, tapas, pub, gastropub, brewery,
    brewing, brewpub, brewhouse, taproom, tap house, alehouse, saloon, wine bar, cocktail*, cerveceria, asador, meson, marisqueria, churrascaria, lanchonete, gaststatte, gaststaette, gasthaus, gasthof, wirtshaus, brauhaus, biergarten, imbiss, mensa, kantine, eetcafe, snackbar, vending`,
  coffee: `coffee, coffees, coffeehouse, coffeeshop, cafe, cafes, caffe, cafeteria, caffetteria, espresso, roasters, roastery, barista, tea room, tea rooms, tearoom, tearooms, tea house, teahouse, bubble tea, boba, kaffee*, koffie*, kawiarnia, kavarna`,
  shopping: `outfitters, clothing, clothes, apparel, fashion, fashions, menswear, shoes, footwear, jewel*, department store, bookshop, bookstore, books, booksellers, stationery, stationers, toys, gifts, gift shop, florist, florists, flowers,
    furniture, furnishings, homeware*, hardware, diy, home improvement, garden centre, garden center, electronics, computers, sporting goods, pet supplies, pet shop, pet store, thrift, antiques, duty free, cycles, bike shop,
    libreria, papeleria, zapateria, ferreteria, floristeria, muebles, jugueteria, librairie, bricolage, fleuriste, buchhandlung, baumarkt, schuhe, blumen, abbigliamento, ferramenta, livraria, boekhandel, bouwmarkt`,
  taxi: `taxi, taxis, taxicab, cab, cabs, minicab*, radiotaxi, private hire, rideshare`,
  transport: `fuel, fuels, petrol, petroleum, gasoline, gas station, service station, service stn, filling station, sstn, sf connect, pay at pump, ev charging, parking, car park, car parks, carpark, park ride, toll, tolls, tollway, turnpike,
    transit, railway, railways, rail, trains, train ticket, tram, trams, tramline, tramlink, tramway, metrolink, bus, buses, fare, fares, city transport, public transport, car wash, carwash, auto repair, auto parts, auto service, autocentre, automotive, tyre, tyres, tire, tires,
    mot centre, road tax, vehicle tax, congestion charge, gasolina, gasolinera, estacion de servicio, estacionamiento, aparcamiento, parqueadero, peaje, autopista, autobus*, carburant, peage, autoroute*, stationnement, tankstelle, tankstation, parkhaus, verkehrs*,
    fahrkarte, fahrschein, autostrad*, parcheggio, benzina, combustivel, estacionamento, pedagio, parkeren, parkering, stacja paliw`,
  travel: `hotel, hotels, hoteles, hotell, motel, hostel, hostels, hostal, resort, resorts, guest house, guesthouse, bed breakfast, inn suites, airline, airlines, air lines, airways, aerolinea*, flights, cruise, cruises, ferries, holidays, vacations,
    travel agency, car rental, car hire, rent a car, campsite, campground, camping, viajes, voyages, reisen, reiseburo, albergo, pousada, auberge, autovermietung`,
  entertainment: `cinema, cinemas, cine, cines, kino, bioscoop, movie, movies, theatre, theatres, theater, theaters, teatro, playhouse, opera, concert, concerts, festival, comedy, box office, museum, museo, musee, zoo, aquarium, theme park, amusement*,
    bowling, tenpin, golf, karting, escape room, karaoke, nightclub, night club, casino, bingo, lottery, lotto, loteria*, betting, football club, ice rink`,
  subscriptions: `subscription, subscriptions, streaming, suscripcion, abonnement, abbonamento, assinatura, magazine, web hosting, vpn`,
  health: `pharmacy, pharmacie*, chemist, chemists, drugstore, drug store, prescription*, dental, dentist*, orthodont*, doctor, doctors, medical, clinic, clinics, surgery, urgent care, healthcare, health centre, health center, pediatric*, dermatolog*, radiolog*,
    physio*, physical therapy, chiropract*, osteopath*, psycholog*, counselling, counseling, optician*, optometr*, optical, eye care, eyecare, gym, gyms, fitness, crossfit, yoga, pilates, leisure centre, health club, swimming, farmacia*, clinica, medico, optica,
    gimnasio, medecin, docteur, opticien, apotheke, zahnarzt, arztpraxis, klinik*, krankenhaus, optiker, fitnessstudio, palestra, drogaria, apotheek, tandarts, huisarts, apotek*, apteka, lekarna`,
  personal_care: `salon, barber, barbers, barbershop, hair, haircut, hairdress*, nails, nail bar, beauty, cosmetics, day spa, massage, waxing, tanning, tattoo, laundry, launderette, laundromat, dry clean, dry cleaning, dry cleaners,
    peluqueria, barberia, perfumeria, lavanderia, tintoreria, coiffeur, coiffure, parfumerie, friseur*, kosmetik*, drogerie*, parrucchier*, cabeleireiro, kapper, kapsalon, fryzjer`,
  housing: `rent, mortgage, mortgages, mtg, home loan, landlord, lettings, letting, apartments, apts, property management, property mgmt, realty, housing, hoa, homeowners association, ground rent, strata, self storage, plumbing, plumber, roofing, pest control,
    alquiler, arriendo, hipoteca*, comunidad de propietarios, loyer, syndic, miete, kaltmiete, warmmiete, hausgeld, hausverwaltung, nebenkosten, affitto, mutuo, condominio, aluguel, huur, hypotheek, hyra, husleie, czynsz, najem`,
  utilities: `utility, utilities, electricity, electric bill, electric company, gas electric, power light, power company, natural gas, gas company, gas bill, energy, water bill, water company, water dept, water district, water authority, waterworks, sewer, sanitation,
    broadband, internet service, internet bill, internet provider, telecom*, wireless, mobile phone, cell phone, phone bill, phone company, cable tv, electricidad, energia, aguas, telefonia, electricite, energie, stadtwerke, strom, wasserwerk*, mobilfunk, telefon`,
  insurance: `insur*, assurance*, ins prem, ins premium, seguro, seguros, aseguradora, mutuelle, versicherung*, krankenkasse, assicurazion*, verzekering*, forsakring*, forsikring*, ubezpiecz*, pojist*`,
  education: `tuition, school fee, school fees, course fee, course fees, exam fee, driving school, driving lessons, music lessons, tutoring, tutor, textbooks, colegiatura, matricula, autoescuela, fahrschule, volkshochschule, semesterbeitrag, scolarite`,
  childcare: `childcare, child care, daycare, day care, day nursery, nursery school, nursery fees, preschool, pre school, kindergarten, montessori, childminder, babysit*, nanny, after school, guarderia, creche, garderie, kita, asilo nido, kinderopvang`,
  debt: `loan, loans, auto finance, car finance, motor finance, car payment, leasing, prestamo, darlehen*, ratenkredit, kreditrate, echeance pret, prestito, finanziamento, emprestimo, lening`,
  taxes: `tax, taxes, council tax, self assessment, dept of revenue, department of revenue, impuesto, impuestos, hacienda publica, impot, impots, tresor public, steuer, grundsteuer, einkommensteuer, imposta, imposto, belasting*, podatek`,
  giving: `donation, donations, donate, charity, charitable, tithe, tithing, food bank, foodbank, donacion, donativo, spende, donazione, doacao, donatie`,
};

/** Words that often mean a trade, but are also places and parts of names. They count only in the payee, and last. */
export const LOOSE_TRADES = {
  groceries: `market, mart, foods, mercado, marche, markt, bodega, newsagent, newsagents, fruit, superstore`,
  dining: `bar, kitchen, chicken, wings, thai, bakery, bakehouse, patisserie, pasteleria, pasticceria, konditorei, arms, lounge, beer, lunch, dinner, eats, snack, snacks, cocina, cucina`,
  shopping: `boutique, outlet, sports`,
  transport: `garage, motors, metro, transport, gas n`,
  travel: `travel, tours, lodge, suites`,
  entertainment: `tickets, games, arena, stadium, entertainment`,
  health: `hospital, hopital, ospedale, health, therapy, wellness`,
  housing: `properties, property, estates, residential`,
  utilities: `electric, power, water, internet, agua`,
  education: `university, univ, college, school, academy, universidad, colegio, escuela, universite, ecole, universitat, hochschule, schule, universita, scuola, escola`,
  giving: `church, parish, mosque, synagogue, ministries, iglesia, parroquia`,
};

/** German and Dutch join the trade to the end of a name: Sonnenapotheke, Hausratversicherung. */
export const JOINED_TRADES = `apotheke apotheek baeckerei backerei metzgerei versicherung verzekering tankstelle restaurant supermarkt steuer miete hotel pharmacy coffee pizza parking`;

/** After a shop's name, these mark another line of business: Tesco Petrol, Costco Pharmacy. */
export const SIDELINES = {
  transport: `fuel, gas, petrol, pfs, pay at pump, filling station, carburant, dac, tankstelle`,
  health: `pharmacy, optical, opticians`,
  coffee: `cafe`,
  dining: `restaurant, food court`,
  insurance: `insurance`,
  utilities: `mobile`,
  card: `bank, card, credit card, creditcard, mastercard`,
};
