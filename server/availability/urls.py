from django.urls import path

from availability.views import AwayPeriodView

urlpatterns = [path("away-periods/<uuid:period_id>", AwayPeriodView.as_view())]
